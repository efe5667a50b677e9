import { incident, minutesPastNoon, NOON } from '../../__tests__/support';
import { journeyBetween } from '../../road/journey';
import { HOUR_MS } from '../../time';
import { alreadyReported, feedRowOf, filterFeed, mergeFeed, withDayHeadings } from '../feed';

const row = (fields) => feedRowOf(incident(fields));
const ids = (rows) => rows.map(({ id }) => id);

test('a reply replaces the part of the list that it covers, keeping the newest 2,000 once each', () => {
  const reply = Array.from({ length: 2_001 }, (_, index) =>
    row({ id: `i${index}`, createdAt: minutesPastNoon(index) }),
  );
  expect(ids(mergeFeed([], [...reply, reply[7]], () => true, NOON))).toEqual(ids(reply.slice(1).reverse()));
  const known = [row({ id: 'gone' }), row({ id: 'older' })];
  expect(ids(mergeFeed(known, [reply[1]], ({ id }) => id === 'gone', NOON))).toEqual(['i1', 'older']);
  expect(mergeFeed(known, [row({ id: 'gone' })], () => false, NOON)).toBe(known);
});

test('a row does not step back, and stays the same object until it changes', () => {
  const fields = { status: 'TEAM_DISPATCHED', updatedAt: minutesPastNoon(5) };
  const known = row(fields);
  const after = (change) =>
    mergeFeed([known], [row({ ...fields, ...change })], () => true, NOON + HOUR_MS)[0];

  expect(after({})).toBe(known);
  expect(after({ status: 'ACKNOWLEDGED' })).toBe(known);
  expect(after({ status: 'RESOLVED', updatedAt: minutesPastNoon(9) }).status).toBe('RESOLVED');
});

test('one time that is 5.5 hours ahead holds back neither a later status nor a later note', () => {
  const known = row({ status: 'ACKNOWLEDGED', updatedAt: minutesPastNoon(335) });
  const after = (fields) =>
    mergeFeed([known], [row({ updatedAt: minutesPastNoon(9), ...fields })], () => true, NOON + HOUR_MS)[0];
  expect(after({ status: 'RESOLVED' }).status).toBe('RESOLVED');
  expect(after({ status: 'ACKNOWLEDGED', actions: [{ status: 'ACKNOWLEDGED', note: 'Crane' }] }).note).toBe(
    'Crane',
  );
});

test('a row does not carry an earlier step’s note', () => {
  const actions = [{ status: 'TEAM_DISPATCHED', at: minutesPastNoon(1), note: 'On the way' }];
  expect(row({ status: 'REJECTED', actions }).note).toBeUndefined();
});

test('a row carries the latest note, cut only when long and never inside a character', () => {
  const noted = (note) =>
    row({ status: 'ACKNOWLEDGED', actions: [{ status: 'ACKNOWLEDGED', at: minutesPastNoon(1), note }] }).note;
  expect(noted('🚒'.repeat(50))).toBe('🚒'.repeat(50));
  expect(noted('🚒'.repeat(500))).toBe(`${'🚒'.repeat(79)}…`);
});

test.each([
  [{ type: 'ANIMAL' }, ['cow']],
  [{ isOpenOnly: true }, ['cow', 'across', 'eitherSide', 'offRoad']],
  [{ journey: journeyBetween(0, 50_000) }, ['cow', 'closed', 'eitherSide']],
])('the filter %j keeps %j', (filter, kept) => {
  const rows = [
    row({ id: 'cow', type: 'ANIMAL', chainageKm: 0 }),
    row({ id: 'closed', status: 'RESOLVED' }),
    row({ id: 'across', direction: 'DOWN' }),
    row({ id: 'eitherSide', direction: null }),
    row({ id: 'offRoad', chainageKm: null }),
  ];
  expect(ids(filterFeed(rows, filter))).toEqual(kept);
});

test.each([
  [{ chainageKm: 51, createdAt: minutesPastNoon(-120) }, true],
  [{ chainageKm: 51.001 }, false],
  [{ createdAt: minutesPastNoon(-121) }, false],
  [{ direction: 'DOWN' }, false],
  [{ status: 'REJECTED' }, false],
])('at km 50 going up, whether %j is already reported is %s', (fields, isSame) => {
  expect(alreadyReported([row(fields)], { chainageM: 50_000, direction: 'UP' }, NOON) !== undefined).toBe(
    isSame,
  );
});

test("days are headed by India's date", () => {
  const [late, early, earlier] = ['18:30', '18:29', '01:00'].map((time) =>
    row({ createdAt: `2026-06-01T${time}Z` }),
  );
  expect(withDayHeadings([late, early, earlier])).toEqual(['2026-06-02', late, '2026-06-01', early, earlier]);
});
