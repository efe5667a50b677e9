import { incident, minutesPastNoon, NOON } from '../../__tests__/support';
import { MINUTE_MS } from '../../time';
import { progressAt, progressOf } from '../progress';
import { longSilenceOf, timelineOf } from '../timeline';

const facts = (fields) => ({
  savedAt: NOON - MINUTE_MS,
  receiptAt: NOON + 3 * MINUTE_MS,
  progress: progressOf(incident(fields)),
});

test('actions in different offsets are ordered by their real time', () => {
  const actions = [
    { status: 'TEAM_DISPATCHED', at: '2026-06-01T18:45:00Z' },
    { status: 'ACKNOWLEDGED', at: '2026-06-02T00:10:00+05:30' },
  ];
  expect(timelineOf(facts({ status: 'TEAM_DISPATCHED', actions })).happened.slice(2)).toMatchObject([
    { status: 'ACKNOWLEDGED' },
    { status: 'TEAM_DISPATCHED', sincePreviousMs: 5 * MINUTE_MS },
  ]);
});

test.each([
  ['SUBMITTED', [], ['ACKNOWLEDGED', 'TEAM_DISPATCHED', 'RESOLVED']],
  ['TEAM_DISPATCHED', ['TEAM_DISPATCHED'], ['RESOLVED']],
  ['RESOLVED', ['RESOLVED'], []],
  ['REJECTED', ['REJECTED'], []],
])('at %s, no skipped step is invented', (status, later, toCome) => {
  const timeline = timelineOf(facts({ status, updatedAt: minutesPastNoon(5) }));
  expect(timeline.happened.map((step) => step.status)).toEqual(['QUEUED', 'SUBMITTED', ...later]);
  expect(timeline.toCome).toEqual(toCome);
});

test('a queued report has only been saved', () => {
  expect(timelineOf({ savedAt: NOON }).happened).toEqual([{ status: 'QUEUED', at: NOON }]);
});

test('it was submitted when the backend says, however late the receipt, and at no time until it has said', () => {
  expect(timelineOf(facts()).happened[1]).toMatchObject({ status: 'SUBMITTED', at: NOON });
  expect(timelineOf({ ...facts(), progress: progressAt('SUBMITTED', 0) }).happened[1].at).toBeUndefined();
});

test('a phone clock that is 7 minutes fast does not put the times out of order', () => {
  const { happened } = timelineOf({ ...facts(), savedAt: NOON + 7 * MINUTE_MS });
  expect(happened.map(({ at }) => at)).toEqual([undefined, NOON]);
});

test('a status that comes with no action has no time', () => {
  expect(
    timelineOf(facts({ status: 'RESOLVED', updatedAt: minutesPastNoon(50) })).happened[2].at,
  ).toBeUndefined();
});

const QUESTION = { status: 'SUBMITTED', at: minutesPastNoon(2), note: 'Which side are you on?' };

test('a first note that leaves the status as it was is a step of its own', () => {
  expect(timelineOf(facts({ actions: [QUESTION] })).happened.slice(1)).toMatchObject([
    { status: 'SUBMITTED', at: NOON, note: undefined },
    { status: 'NOTE', note: QUESTION.note },
  ]);
});

test.each([
  ['nothing', {}, 15, false],
  ['a question', { actions: [QUESTION] }, 17, true],
  ['an acknowledgement', { status: 'ACKNOWLEDGED', updatedAt: minutesPastNoon(5) }, 20, true],
  [
    'a dispatch',
    { status: 'TEAM_DISPATCHED', actions: [{ status: 'TEAM_DISPATCHED', at: minutesPastNoon(5) }] },
    45,
    true,
  ],
])('after %s and then silence, it is time to phone', (_, fields, minutes, wasEverAnswered) => {
  const dueAt = NOON + minutes * MINUTE_MS;
  expect(longSilenceOf(facts(fields), dueAt - 1)).toBeUndefined();
  expect(longSilenceOf(facts(fields), dueAt)).toMatchObject({ wasEverAnswered });
});

test('it never is for a report that is queued or closed', () => {
  const later = NOON + 600 * MINUTE_MS;
  expect(
    [{ savedAt: NOON }, facts({ status: 'RESOLVED' })].map((each) => longSilenceOf(each, later)),
  ).toEqual([undefined, undefined]);
});
