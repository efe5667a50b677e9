import { NOON } from '../../__tests__/support';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time';
import { isCoarse, takenAtByPhone } from '../fix';

test('a fix that is kilometres out is coarse, and one of unknown accuracy is not', () => {
  expect([2_000, 50, null].map((accuracyM) => isCoarse({ accuracyM }))).toEqual([true, false, false]);
});

test('a replayed fix keeps its age, even in a burst', () => {
  const old = { timestamp: NOON - 10 * MINUTE_MS };
  const previous = { fix: { timestamp: old.timestamp - SECOND_MS }, receivedAt: NOON };
  expect(takenAtByPhone(old, NOON)).toBe(old.timestamp);
  expect(takenAtByPhone(old, NOON, previous)).toBe(old.timestamp);
});

test.each([HOUR_MS, -HOUR_MS])(
  "fixes that arrive in pace are live, with the phone's clock %d ms out",
  (errorMs) => {
    const previous = { fix: { timestamp: NOON + errorMs - SECOND_MS }, receivedAt: NOON - SECOND_MS };
    expect(takenAtByPhone({ timestamp: NOON + errorMs }, NOON, previous)).toBe(NOON);
  },
);
