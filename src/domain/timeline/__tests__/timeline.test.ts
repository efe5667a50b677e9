import { incident, minutesPastNoon, NOON } from '../../__tests__/support';
import { HOUR_MS, MINUTE_MS } from '../../time';
import { progressOf } from '../progress';
import { isUnanswered, timelineOf } from '../timeline';

const facts = (fields) => ({
  savedAt: NOON - MINUTE_MS,
  submittedAt: NOON,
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

test("a phone's clock that runs ahead gives no negative gap", () => {
  const { happened } = timelineOf({ ...facts(), savedAt: NOON + HOUR_MS });
  expect(happened[1].sincePreviousMs).toBeUndefined();
});

test('it is time to phone after 15 minutes with no acknowledgement', () => {
  const dueAt = NOON + 15 * MINUTE_MS;
  expect([isUnanswered(facts(), dueAt - 1), isUnanswered(facts(), dueAt)]).toEqual([false, true]);
  expect(isUnanswered(facts({ status: 'ACKNOWLEDGED' }), dueAt)).toBe(false);
  expect(isUnanswered({ savedAt: NOON }, dueAt)).toBe(false);
});
