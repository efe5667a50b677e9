import { DAY_MS, HOUR_MS } from '../time';

const REFRESH_EVERY_MS = 6 * HOUR_MS;
const OUTDATED_AFTER_MS = 30 * DAY_MS;

/** A sync time in the future means that the clock moved, so it counts as due. */
export function isRefreshDue(syncedAt: number | undefined, now: number): boolean {
  return syncedAt === undefined || syncedAt > now || now - syncedAt >= REFRESH_EVERY_MS;
}

export const isOutdated = (syncedAt: number, now: number): boolean => now - syncedAt > OUTDATED_AFTER_MS;
