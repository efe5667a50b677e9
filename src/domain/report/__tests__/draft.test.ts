import * as v from 'valibot';
import { NewIncidentSchema } from '../../../../contract/incidents';
import { NOON, travel } from '../../__tests__/support';
import { createRoadLine } from '../../road/roadLine';
import { DAY_MS, MINUTE_MS } from '../../time';
import { blankDraft, contentOf, draftFrom, faultsIn, isPlaceOld } from '../draft';

const KM_0 = { lat: 12.9, lng: 77.5 };
const line = createRoadLine({
  interchanges: [
    { chainageKm: 0, ...KM_0 },
    { chainageKm: 10, ...travel(KM_0, 0, 10_000) },
  ],
  plazas: [],
});
const draft = (fields) => ({
  ...blankDraft('key', NOON),
  type: 'FIRE',
  point: KM_0,
  direction: 'UP',
  ...fields,
});

test('a type and a place make a report that the contract accepts', () => {
  expect(faultsIn(blankDraft('key', NOON))).toEqual(['type', 'place']);
  expect(v.is(NewIncidentSchema, contentOf(draft(), line))).toBe(true);
});

test('Q20: 2.1 km off the road it goes with no chainage, and at km 0 with 0', () => {
  const offRoad = contentOf(draft({ point: travel(KM_0, 90, 2_100) }), line);
  expect(offRoad).toMatchObject({ type: 'FIRE', chainageKm: undefined });
  expect(contentOf(draft(), line)).toMatchObject({ chainageKm: 0, direction: 'UP' });
});

test('the description counts code points, up to 500', () => {
  expect(faultsIn(draft({ description: '🚒'.repeat(500) }))).toEqual([]);
  expect(faultsIn(draft({ description: 'a'.repeat(501) }))).toEqual(['description']);
});

test('Q17: the call-back number may be empty, goes as 10 digits, and when wrong stops the report', () => {
  expect(contentOf(draft({ phone: ' ' }), line).callbackPhone).toBeUndefined();
  expect(contentOf(draft({ phone: '+91 90000 00000' }), line).callbackPhone).toBe('9000000000');
  expect(faultsIn(draft({ phone: '5000000000' }))).toEqual(['phone']);
  expect(contentOf(draft({ phone: '5000000000' }), line)).toBeUndefined();
});

test('a report put back in the form a day later says the same', () => {
  const content = contentOf(draft({ description: 'smoke', phone: '9000000000' }), line);
  expect(contentOf(draftFrom(content, [], 'new', NOON + DAY_MS), line)).toEqual(content);
});

test('a place is questioned when it is old, or when the clock has gone back', () => {
  const ages = [MINUTE_MS, DAY_MS, -DAY_MS];
  expect(ages.map((ageMs) => isPlaceOld(draft({ placedAt: NOON }), NOON + ageMs))).toEqual([
    false,
    true,
    true,
  ]);
});
