import fc from 'fast-check';
import { queuedReport } from '../../outbox/ownReport';
import { HOUR_MS } from '../../time';
import { progressAt } from '../../timeline/progress';
import { lackedBy, readDetails, reportToQuote, withMessages } from '../followUp';

const NOW = 100 * HOUR_MS;

const queued = (key, hoursAgo, content = {}) =>
  queuedReport(
    { key, installId: 'id', savedAt: NOW - hoursAgo * HOUR_MS },
    { type: 'BREAKDOWN', ...content },
    [],
  );

const received = (key, hoursAgo, status = 'SUBMITTED') => ({
  ...queued(key, hoursAgo),
  receipt: { id: key, ref: key, at: NOW - hoursAgo * HOUR_MS },
  progress: progressAt(status, 0),
});

test('a message stands after the steps that had happened when it was written', () => {
  const messages = [1, 1, 3].map((afterSteps) => ({ afterSteps }));
  expect(withMessages(['saved', 'submitted', 'question', 'closed'], messages)).toEqual([
    'saved',
    messages[0],
    messages[1],
    'submitted',
    'question',
    messages[2],
    'closed',
  ]);
});

test('however the steps have changed since, every step and message shows once and in its own order', () => {
  fc.assert(
    fc.property(fc.nat(6), fc.array(fc.record({ afterSteps: fc.nat(9) })), (count, messages) => {
      const steps = [...Array(count).keys()];
      const entries = withMessages(steps, messages);
      expect(entries.filter((entry) => typeof entry === 'number')).toEqual(steps);
      expect(entries.filter((entry) => typeof entry !== 'number')).toEqual(messages);
    }),
    { seed: 15 },
  );
});

test('only what the report lacks is asked for', () => {
  const lacks = (content) => lackedBy(queued('a', 0, content));
  expect(lacks({ chainageKm: 0 })).toEqual({ direction: true, phone: true });
  expect(lacks({ chainageKm: 4, direction: 'UP', callbackPhone: '9000000000' })).toEqual({
    direction: false,
    phone: false,
  });
  expect(lacks({}).direction).toBe(false);
});

test('details are read as people type them, and a bad field is named', () => {
  expect(readDetails({ vehicleNumber: ' ka ०१  ab 1234 ', phone: '+91 90000 00000' })).toEqual({
    details: { vehicleNumber: 'KA 01 AB 1234', phone: '9000000000' },
    faults: [],
  });
  expect(readDetails({ vehicleNumber: 'A'.repeat(21), phone: '123' }).faults).toEqual([
    'vehicleNumber',
    'phone',
  ]);
});

test('a caller is given their newest open report, and never one that is closed, hidden or a day old', () => {
  const others = [
    queued('queued', 0),
    received('closed', 1, 'RESOLVED'),
    { ...received('hidden', 1), isHidden: true },
    received('old', 24),
  ];
  expect(reportToQuote(others, NOW)).toBeUndefined();
  expect(reportToQuote([received('older', 5), ...others, received('newer', 2)], NOW).key).toBe('newer');
});
