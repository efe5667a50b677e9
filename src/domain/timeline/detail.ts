import * as v from 'valibot';
import type { Incident } from '../../../contract/replies/incidents';
import { FeedRowSchema, feedRowOf, laterRow } from './feed';
import { mergeProgress, progressOf, ProgressSchema } from './progress';

/** What is kept of a public incident that has been opened. */
export const IncidentDetailSchema = v.object({
  row: FeedRowSchema,
  checkedAt: v.number(),
  description: v.optional(v.string()),
  progress: ProgressSchema,
});

export type IncidentDetail = v.InferOutput<typeof IncidentDetailSchema>;

export function detailOf(incident: Incident, known: IncidentDetail | undefined, now: number): IncidentDetail {
  const heard = progressOf(incident);
  return {
    row: laterRow(known?.row, feedRowOf(incident), now),
    checkedAt: now,
    description: incident.description,
    progress: known ? mergeProgress(known.progress, heard) : heard,
  };
}
