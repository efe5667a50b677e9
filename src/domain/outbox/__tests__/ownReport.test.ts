import fc from 'fast-check';
import * as v from 'valibot';
import { holds, NOON } from '../../__tests__/support';
import { DAY_MS } from '../../time';
import { progressAt } from '../../timeline/progress';
import { inListOrder, isFollowed, OwnReportSchema, queuedReport, shownStatusOf } from '../ownReport';
import { beginPost, failureForStatus, finishJob, nextJob, urged } from '../transitions';

const queued = (key = 'key', savedAt = NOON) =>
  queuedReport({ key, installId: 'install', savedAt }, { type: 'FIRE', lat: 12, lng: 77 }, [
    'a.jpg',
    'b.jpg',
  ]);
const delivered = (report, status = 'SUBMITTED') => ({
  ...report,
  receipt: {},
  progress: progressAt(status, 0),
});

test('only a 4xx other than 408 and 429 is a refusal', () => {
  const statuses = Array.from({ length: 300 }, (_, index) => 300 + index);
  const refusals = statuses.filter((status) => failureForStatus(status).result === 'refused');
  expect(refusals).toEqual(statuses.slice(100, 200).filter((status) => status !== 408 && status !== 429));
});

test('after any outcomes a report can be stored, and is SUBMITTED from its receipt on and never before', () => {
  const outcome = fc.constantFrom(
    { result: 'success' },
    { result: 'interrupted' },
    { result: 'photosMissing', names: ['a.jpg'] },
    { result: 'retry', cause: 'link' },
    failureForStatus(422, 'No'),
    failureForStatus(429, undefined, 1e12),
  );
  const received = { result: 'received', receipt: { id: 'i1', ref: 'R1', status: 'SUBMITTED' } };
  holds(
    fc.property(fc.array(fc.tuple(outcome, fc.boolean())), (attempts) => {
      let report = queued();
      let isReceived = false;
      for (const [drawn, canSendTextFirst] of attempts) {
        const job = nextJob([{ ...urged(report), wait: undefined }], canSendTextFirst);
        if (!job) break;
        const success = job.part === 'photo' ? { result: 'stored' } : received;
        report = finishJob(
          job.part === 'photo' ? report : beginPost(report, job, true),
          job,
          drawn.result === 'success' ? success : drawn,
          NOON,
        );
        isReceived ||= drawn.result === 'success';
        expect(shownStatusOf(report) === 'SUBMITTED').toBe(isReceived);
        expect(v.parse(OwnReportSchema, JSON.parse(JSON.stringify(report)))).toEqual(report);
      }
    }),
  );
});

test('the list has unsent reports first, then the newest', () => {
  const reports = [delivered(queued('old', 2)), queued('unsent', 1), delivered(queued('new', 3))];
  expect(inListOrder(reports).map(({ key }) => key)).toEqual(['unsent', 'new', 'old']);
});

test('a report is followed only while it is delivered, open, not hidden, and not a week missing', () => {
  const reports = [
    delivered(queued()),
    queued(),
    delivered(queued(), 'REJECTED'),
    { ...delivered(queued()), isHidden: true },
    { ...delivered(queued()), missingSince: NOON - 7 * DAY_MS },
  ];
  expect(reports.map((report) => isFollowed(report, NOON))).toEqual([true, false, false, false, false]);
});
