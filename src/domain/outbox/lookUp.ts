import type { NewIncident } from '../../../contract/incidents';
import { FEED_DAYS, SINCE_STEP_MS } from '../../../contract/limits';
import type { Incident } from '../../../contract/replies/incidents';
import { COORDINATE_DECIMALS } from '../report/blur';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import type { OwnReport } from './ownReport';

/**
 * From when to look for a report that may have arrived. It moves with the clock, and is never one of the times
 * that all phones ask for, so that no cache holds an answer from before.
 */
export function lookUpSince({ content, savedAt }: OwnReport, now: number): number {
  const startedAt = Math.min(savedAt, Date.parse(content.observedAt ?? '') || Infinity);
  // A start in the future was timed by a clock that has since been set, and says nothing.
  const from = startedAt > now + MINUTE_MS ? now - FEED_DAYS * DAY_MS : startedAt;
  const step = Math.floor((from - HOUR_MS) / SINCE_STEP_MS) * SINCE_STEP_MS;
  return step - SECOND_MS - (now % (SINCE_STEP_MS - 2 * SECOND_MS));
}

// Servers trim text, and change its line ends.
const plain = (text = ''): string => text.replace(/\r\n/g, '\n').trim();
const place = ({ lat, lng }: NewIncident | Incident): string =>
  [lat, lng].map((degrees) => Math.round(degrees * 10 ** COORDINATE_DECIMALS)).join();

/** Taking a stranger's report for ours would be a loss, which is worse than a duplicate, so nothing less counts. */
export const isSameReport = (content: NewIncident, incident: Incident): boolean =>
  content.type === incident.type &&
  place(content) === place(incident) &&
  plain(content.description) === plain(incident.description);
