import { landmarkFor } from '../landmark';

const INTERCHANGES = [
  { id: 'far', chainageKm: 90 },
  { id: 'near', chainageKm: 79.7 },
];

test.each([
  [84_300, 'UP', { relation: 'after', place: { id: 'near' }, distanceM: 4_600 }],
  [84_300, 'DOWN', { relation: 'after', place: { id: 'far' }, distanceM: 5_700 }],
  [84_300, undefined, { relation: 'between', place: { id: 'near' }, other: { id: 'far' } }],
  [89_950, 'UP', { relation: 'at', place: { id: 'far' } }],
  [79_000, 'UP', { relation: 'before', place: { id: 'near' }, distanceM: 700 }],
  [91_000, 'DOWN', { relation: 'before', place: { id: 'far' }, distanceM: 1_000 }],
  [91_000, undefined, { relation: 'from', place: { id: 'far' }, distanceM: 1_000 }],
])('at %d m going %s', (chainageM, direction, landmark) => {
  expect(landmarkFor(INTERCHANGES, chainageM, direction)).toMatchObject(landmark);
});
