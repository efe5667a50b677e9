import type { Incident } from '@contract/incidents';
import { currentNoteOf, isNews, mergeProgress, progressOf, statusOf } from '@/domain/timeline/progress';
import type { StatusChange } from '@/lib/PushChannel';
import type { Stop } from '@/lib/async';
import { allReports, reportWithKey, updateReport } from '@/stores/myReports';

const listeners = new Set<(change: StatusChange) => void>();

export function onOwnReportNews(listener: (change: StatusChange) => void): Stop {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

async function learn(key: string, incident: Incident): Promise<void> {
  const known = reportWithKey(key)?.progress;
  const progress = known && mergeProgress(known, progressOf(incident));
  if (!known || !progress || progress === known) return;
  const hasNews = isNews(known, progress);
  // Written before it is told, so that a restart cannot tell it again.
  await updateReport(key, (report) => ({ ...report, progress, hasNews: report.hasNews || hasNews }));
  if (!hasNews) return;

  const status = statusOf(progress);
  const action = currentNoteOf(progress);
  listeners.forEach((listener) =>
    listener({ incidentId: incident.id, status, note: action?.note, noteHi: action?.noteHi }),
  );
}

/** Merges whichever of these incidents are own reports into them. */
export async function learnOwnProgress(incidents: readonly Incident[]): Promise<void> {
  const keyById = new Map(allReports().map((report) => [report.receipt?.id, report.key]));
  const own = incidents.filter((incident) => keyById.has(incident.id));
  await Promise.all(own.map((incident) => learn(keyById.get(incident.id)!, incident)));
}
