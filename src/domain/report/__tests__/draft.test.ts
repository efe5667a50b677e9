import * as v from 'valibot';
import { NewIncidentSchema } from '../../../../contract/incidents';
import { NOON, travel } from '../../__tests__/support';
import { metresBetween } from '../../road/polyline';
import { createRoadLine } from '../../road/roadLine';
import { DAY_MS, MINUTE_MS } from '../../time';
import { blankDraft, contentOf, draftFrom, faultsIn, needsAnswer, touched } from '../draft';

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

test('2.1 km off the road it goes with no chainage, and at km 0 with 0', () => {
  const offRoad = contentOf(draft({ point: travel(KM_0, 90, 2_100) }), line);
  expect(offRoad).toMatchObject({ type: 'FIRE', chainageKm: undefined });
  expect(contentOf(draft(), line)).toMatchObject({ chainageKm: 0, direction: 'UP' });
});

test('the description counts code points, up to 500', () => {
  expect(faultsIn(draft({ description: '🚒'.repeat(500) }))).toEqual([]);
  expect(faultsIn(draft({ description: 'a'.repeat(501) }))).toEqual(['description']);
});

test('the call-back number may be empty, goes as 10 digits, and when wrong stops the report', () => {
  expect(contentOf(draft({ phone: ' ' }), line).callbackPhone).toBeUndefined();
  expect(contentOf(draft({ phone: '+91 90000 00000' }), line).callbackPhone).toBe('9000000000');
  expect(faultsIn(draft({ phone: '5000000000' }))).toEqual(['phone']);
  expect(contentOf(draft({ phone: '5000000000' }), line)).toBeUndefined();
});

test('a report put back in the form a day later says the same', () => {
  const content = contentOf(draft({ description: 'smoke', phone: '9000000000' }), line);
  expect(
    contentOf(draftFrom({ content, key: 'key', photos: [], messages: [] }, 'key', NOON + DAY_MS), line),
  ).toEqual(content);
});

test.each([
  [4, undefined, false],
  [5, undefined, true],
  [25, 400, false],
  [25, 600, true],
  [31, 0, true],
  [-24 * 60, 0, true],
])(
  'left for %d minutes, with the phone %s m from its place, it needs an answer: %s',
  (minutes, awayM, isAsked) => {
    const here = awayM === undefined ? undefined : travel(KM_0, 0, awayM);
    const later = NOON + minutes * MINUTE_MS;
    expect(needsAnswer(draft(), later, here)).toBe(isAsked);
    expect(needsAnswer(touched(draft(), later), later, here)).toBe(isAsked);
  },
);

test('reports at one km keep that km, and are spread within 5 m of it to 6 decimals', () => {
  const contents = Array.from({ length: 2_000 }, (_, index) =>
    contentOf(draft({ key: `key ${index}` }), line),
  );
  expect(contents.filter((each) => each.chainageKm !== 0 || metresBetween(each, KM_0) > 5)).toEqual([]);
  expect(contents.filter(({ lat, lng }) => /\.\d{7}/.test(`${lat} ${lng}`))).toEqual([]);
  // 2,000 even draws from 6,200 places fill about 1,710 of them.
  expect(new Set(contents.map(({ lat, lng }) => `${lat} ${lng}`)).size).toBeGreaterThan(1_650);
});

test('a mobile number in the description leaves it, and is the call-back number unless one was given', () => {
  const description = 'Truck down, call 90000 00001';
  expect(contentOf(draft({ description }), line)).toMatchObject({
    description: 'Truck down, call',
    callbackPhone: '9000000001',
  });
  expect(contentOf(draft({ description, phone: '9000000002' }), line).callbackPhone).toBe('9000000002');
});
