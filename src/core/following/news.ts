import type { Incident } from '@contract/replies/incidents';
import type { OwnReport } from '@/domain/outbox/ownReport';
import { mergeProgress, newsBetween, progressOf } from '@/domain/timeline/progress';
import { succeeds, type Stop } from '@/lib/async';
import { allReports, reportWithKey, updateReport } from '@/stores/myReports';

type Teller = (report: OwnReport) => Promise<void>;

const tellers = new Set<Teller>();
let telling = Promise.resolve();

/** Each teller is given every report that has news untold, and settles once it has told it. */
export function onNews(teller: Teller): Stop {
  tellers.add(teller);
  return () => {
    tellers.delete(teller);
    if (tellers.size === 0) telling = Promise.resolve();
  };
}

async function tell(report: OwnReport): Promise<void> {
  const told = report.untold!;
  if (tellers.size === 0 || !(await succeeds(Promise.all([...tellers].map((teller) => teller(report))))))
    return;
  await updateReport(report.key, ({ untold, ...latest }) =>
    !untold || untold === told
      ? latest
      : { ...latest, untold: { ...untold, notes: untold.notes.slice(told.notes.length) } },
  );
}

/** News stays on disk until its notification has been raised, so neither a kill nor a failure can swallow it. */
export function tellNews(): Promise<void> {
  telling = telling.then(async () => {
    for (const { key } of allReports()) if (reportWithKey(key)?.untold) await tell(reportWithKey(key)!);
  });
  return telling;
}

function withHeard(report: OwnReport, incident: Incident): OwnReport {
  const known = report.progress!;
  const progress = mergeProgress(known, progressOf(incident));
  if (progress === known && report.missingSince === undefined) return report;
  const news = newsBetween(known, progress);
  const heard = { ...report, progress, missingSince: undefined, hasNews: report.hasNews || !!news };
  if (!news || report.isHidden) return heard;
  return { ...heard, untold: { kind: 'change', notes: [...(report.untold?.notes ?? []), ...news.notes] } };
}

/** Merges whichever of these incidents are own reports into them, and tells what is new. */
export async function learnOwnProgress(incidents: readonly Incident[]): Promise<void> {
  const keyById = new Map(allReports().map((report) => [report.receipt?.id, report.key]));
  const own = incidents.filter((incident) => keyById.has(incident.id));
  if (own.length === 0) return;
  await Promise.all(
    own.map((incident) => updateReport(keyById.get(incident.id)!, (report) => withHeard(report, incident))),
  );
  await tellNews();
}
