import fc from 'fast-check';
import { holds, incident, minutesPastNoon, NOON } from '../../__tests__/support';
import { detailOf } from '../detail';
import { mergeProgress, newsBetween, progressAt, progressOf, rankOf, statusOf } from '../progress';
import { timelineOf } from '../timeline';

const RECEIVED = progressAt('SUBMITTED', 0);

/** What the backend would reply after each of the operator's actions, a minute apart. */
function repliesFor(steps) {
  const actions = [{ status: 'SUBMITTED' }, ...steps].map((step, index) => ({
    ...step,
    at: minutesPastNoon(index),
  }));
  return actions.map(({ status, at }, index) =>
    incident({ status, updatedAt: at, actions: actions.slice(0, index + 1) }),
  );
}

function hear(replies) {
  let progress = RECEIVED;
  const ranks = [];
  const told = [];
  for (const reply of replies) {
    const merged = mergeProgress(progress, progressOf(reply));
    const news = newsBetween(progress, merged);
    if (news) told.push(`${statusOf(merged)} ${merged.newest.at} ${news.notes.map(({ note }) => note)}`);
    ranks.push(rankOf(merged.furthest));
    // Through storage, as at a restart.
    progress = JSON.parse(JSON.stringify(merged));
  }
  return { progress, ranks, told, timeline: timelineOf({ savedAt: NOON, progress }) };
}

test('any order and repetition of replies ends in the same timeline, with no notification repeated', () => {
  const course = fc.tuple(
    fc.subarray([
      'SUBMITTED',
      'ACKNOWLEDGED',
      'ACKNOWLEDGED',
      'ON_HOLD',
      'TEAM_DISPATCHED',
      'TEAM_DISPATCHED',
    ]),
    fc.constantFrom([], ['RESOLVED'], ['REJECTED']),
  );
  const notes = fc.infiniteStream(fc.constantFrom(undefined, 'On the way', 'Crane called'));
  holds(
    fc.property(course, notes, fc.gen(), (statuses, note, generate) => {
      const replies = repliesFor(statuses.flat().map((status) => ({ status, note: note.next().value })));
      const twice = [...replies, ...replies];
      const shuffled = hear(generate(fc.shuffledSubarray, twice, { minLength: twice.length }));
      const inOrder = hear(replies);

      expect(shuffled.timeline).toEqual(inOrder.timeline);
      expect(shuffled.ranks).toEqual([...shuffled.ranks].sort());
      expect(shuffled.told).toEqual([...new Set(shuffled.told)]);
      expect(shuffled.told.length).toBeLessThanOrEqual(inOrder.told.length);
    }),
  );
});

describe('a report that is acknowledged, then has a team dispatched', () => {
  const [submitted, acknowledged, dispatched] = repliesFor([
    { status: 'ACKNOWLEDGED', note: 'Seen' },
    { status: 'TEAM_DISPATCHED', note: 'On the way' },
  ]);

  test('an older reply that lands late is no step back and no news', () => {
    const { progress, told } = hear([dispatched, acknowledged, submitted]);
    expect([statusOf(progress), told.length]).toEqual(['TEAM_DISPATCHED', 1]);
    expect(detailOf(acknowledged, detailOf(dispatched, undefined, NOON), NOON)).toEqual(
      detailOf(dispatched, undefined, NOON),
    );
  });

  test('two changes between refreshes give both steps and one notification, with both notes', () => {
    const { timeline, told } = hear([submitted, dispatched, dispatched]);
    expect(timeline.happened.map(({ note }) => note).slice(2)).toEqual(['Seen', 'On the way']);
    expect(told).toEqual([expect.stringMatching(/Seen,On the way$/)]);
  });

  test('a reply with nothing new gives back the same object', () => {
    const known = mergeProgress(RECEIVED, progressOf(dispatched));
    expect(mergeProgress(known, progressOf(dispatched))).toBe(known);
  });
});

test("a new note under the same status is news, but not the backend's note on receipt", () => {
  const receipt = incident({ actions: [{ status: 'SUBMITTED', at: minutesPastNoon(0), note: 'Received' }] });
  expect(hear([receipt]).told).toEqual([]);
  expect(hear(repliesFor([{ status: 'SUBMITTED', note: 'Which side?' }])).told).toHaveLength(1);
});

test('an unknown status shows as unknown, unless the incident is already closed', () => {
  expect(statusOf(hear(repliesFor([{ status: 'ON_HOLD' }])).progress)).toBe('UNKNOWN');
  expect(statusOf(hear(repliesFor([{ status: 'RESOLVED' }, { status: 'ARCHIVED' }])).progress)).toBe(
    'RESOLVED',
  );
});
