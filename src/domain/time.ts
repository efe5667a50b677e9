export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** India is on UTC+05:30 all year, so no time-zone database is needed. */
export const INDIA_OFFSET_MS = 330 * MINUTE_MS;

/** The calendar date in India, as YYYY-MM-DD, whatever the phone's zone. */
export function dateInIndia(time: number): string {
  return new Date(time + INDIA_OFFSET_MS).toISOString().slice(0, 10);
}
