import { isOutdated, isRefreshDue } from '../road/referenceAge';
import { dateInIndia, DAY_MS, HOUR_MS } from '../time';
import { NOON } from './support';

test("India's date turns at 18:30 UTC", () => {
  expect(dateInIndia(Date.parse('2026-12-31T18:29:59.999Z'))).toBe('2026-12-31');
  expect(dateInIndia(Date.parse('2026-12-31T18:30:00Z'))).toBe('2027-01-01');
});

test.each([
  ['never', undefined, true],
  ['just under 6 h ago', NOON - 6 * HOUR_MS + 1, false],
  ['6 h ago', NOON - 6 * HOUR_MS, true],
  ['in the future', NOON + 1, true],
])('with reference data synced %s, whether a refresh is due', (_, syncedAt, isDue) => {
  expect(isRefreshDue(syncedAt, NOON)).toBe(isDue);
});

test('rates are outdated only after 30 days', () => {
  expect(isOutdated(NOON - 30 * DAY_MS, NOON)).toBe(false);
  expect(isOutdated(NOON - 30 * DAY_MS - 1, NOON)).toBe(true);
});
