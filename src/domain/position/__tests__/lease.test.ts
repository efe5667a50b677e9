import { NOON } from '../../__tests__/support';
import { MINUTE_MS } from '../../time';
import { isLeaseValid, newLease, renewed } from '../lease';

/** For how many minutes GPS goes on behind other apps, with such a fix each minute. */
function minutesOf(fix) {
  let lease = newLease(NOON);
  for (let minute = 1; minute < 600; minute++) {
    const takenAt = NOON + minute * MINUTE_MS;
    if (!isLeaseValid(lease, takenAt)) return minute;
    lease = renewed(lease, { ...fix, takenAt }, false);
  }
  return Infinity;
}

test.each([
  ['on', 90, Infinity],
  ['unsure', 90, Infinity],
  ['on', 0, 60],
  ['unsure', 0, 9],
  ['near', 50, 9],
  ['off', 90, 9],
])('%s the road at %d km/h, GPS runs behind other apps for %d minutes', (standing, speedKmh, minutes) => {
  expect(minutesOf({ standing, speedKmh })).toBe(minutes);
});

test('on screen it starts near the road, and not away from it', () => {
  const starts = (standing) => isLeaseValid(renewed(undefined, { standing, takenAt: NOON }, true), NOON);
  expect(['near', 'off'].map(starts)).toEqual([true, false]);
});
