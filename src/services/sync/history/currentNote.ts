import type { IncidentAction } from '@contract/incidents';
import { latestNoteOf, statusOf, type Progress } from '@/domain/timeline/progress';

/** The latest note, unless it is an earlier step's: "On the way" would misdescribe a report that was then closed. */
export function currentNoteOf(progress: Progress | undefined): IncidentAction | undefined {
  const latest = progress && latestNoteOf(progress);
  return latest && latest.status === statusOf(progress) ? latest : undefined;
}
