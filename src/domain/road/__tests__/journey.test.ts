import fc from 'fast-check';
import { holds } from '../../__tests__/support';
import { chooseRoute, journeyBetween } from '../journey';
import { limitsAlong, speedLimitAt, travelMinutes } from '../segments';
import { hasLostInterchange, isSameTrip } from '../trip';

const INTERCHANGES = [
  { id: 'a', chainageKm: 0 },
  { id: 'b', chainageKm: 10.1 },
];
const segment = (fromChainage, toChainage, avgSpeedKmh, CAR = 100) => ({
  fromChainage,
  toChainage,
  avgSpeedKmh,
  speedLimitKmh: { CAR },
});

test.each([
  ['a', 'b', 'ready'],
  ['a', 'a', 'samePoint'],
  ['a', undefined, 'incomplete'],
  ['gone', 'b', 'incomplete'],
])('from %s to %s is %s', (entryId, exitId, state) => {
  expect(chooseRoute(INTERCHANGES, { entryId, exitId }).state).toBe(state);
});

test('a trip has lost an interchange only if one that it names is gone', () => {
  expect(hasLostInterchange({ entryId: 'a' }, INTERCHANGES)).toBe(false);
  expect(hasLostInterchange({ entryId: 'a', exitId: 'gone' }, INTERCHANGES)).toBe(true);
});

test('the way back, or another class, is another trip', () => {
  const trip = { entryId: 'a', exitId: 'b', vehicleClass: 'CAR' };
  const others = [{}, { entryId: 'b', exitId: 'a' }, { vehicleClass: 'LCV' }];
  expect(others.map((change) => isSameTrip(trip, { ...trip, ...change }))).toEqual([true, false, false]);
});

test('swapping keeps distance and time, and the time is the sum over each km, rounded once', () => {
  const speeds = fc.array(fc.integer({ min: 20, max: 120 }), { minLength: 10, maxLength: 10 });
  const km = fc.integer({ min: 0, max: 50 });
  holds(
    fc.property(speeds, km, km, (kmh, from, to) => {
      const segments = kmh.map((speed, index) => segment(index * 5, index * 5 + 5, speed)).reverse();
      let minutes = 0;
      for (let at = Math.min(from, to); at < Math.max(from, to); at++)
        minutes += 60 / kmh[Math.floor(at / 5)];

      const [out, back] = [journeyBetween(from * 1000, to * 1000), journeyBetween(to * 1000, from * 1000)];
      expect([out.distanceM, back.distanceM]).toEqual(Array(2).fill(Math.abs(to - from) * 1000));
      expect(travelMinutes(segments, out)).toBe(travelMinutes(segments, back));
      expect(Math.abs(travelMinutes(segments, out) - minutes)).toBeLessThan(0.500001);
    }),
  );
});

test.each([
  ['at the start', [segment(1, 10, 60)]],
  ['in the middle', [segment(0, 5, 60), segment(5.001, 10, 60)]],
  ['at the end', [segment(0, 9, 60)]],
  ['everywhere', []],
])('a gap in the segments %s gives no time', (_, segments) => {
  expect(travelMinutes(segments, journeyBetween(0, 10_000))).toBeUndefined();
});

describe('speed limits', () => {
  const segments = [segment(0, 10, 60, 80), segment(10, 20, 60, 120), segment(20, 30, 60, 120)];

  test('a boundary belongs to the segment that starts there, and the last metre to the last', () => {
    const limits = [0, 9_999, 10_000, 30_000, 30_001].map((at) => speedLimitAt(segments, at, 'CAR'));
    expect(limits).toEqual([80, 80, 120, 120, undefined]);
    expect(speedLimitAt(segments, 0, 'LCV')).toBeUndefined();
  });

  test('a journey lists its first limit and each change, in travel order', () => {
    expect(limitsAlong(segments, journeyBetween(25_000, 5_000), 'CAR')).toEqual([
      { chainageM: 25_000, limitKmh: 120 },
      { chainageM: 10_000, limitKmh: 80 },
    ]);
  });
});

test('where segments overlap, or one lies inside another, the overlap counts once', () => {
  const segments = [segment(0, 40, 60), segment(10, 20, 60), segment(30, 60, 60)];
  expect(travelMinutes(segments, journeyBetween(0, 60_000))).toBe(60);
});
