import type { OwnReport } from '@/domain/outbox/ownReport';
import { finishJob, type Job, type Outcome } from '@/domain/outbox/transitions';
import { now } from '@/services/clock';
import { isInFront } from '@/services/device/foreground';
import { UPLOADS } from '@/services/device/upload';
import { useConnection } from '@/stores/connection';
import { reportWithKey, updateReport, useMyReports } from '@/stores/myReports';
import { tellNews } from '../following/news';
import { attempt } from './attempt';
import { releasePhotos } from './photoCleanup';

const PERCENT_STEP = 5;

/** The one job that is under way. */
export interface Flight {
  job: Job;
  /** Gives how it went, once that is on record. */
  fly(): Promise<Outcome>;
  breakOff(): void;
  /** For a link that has come back under an upload that is hung. */
  restart(): void;
}

interface Listener {
  isHurried: boolean;
  isLive(): boolean;
  onMoved(): void;
  onEnded(outcome: Outcome, afterMs: number): void;
}

function settled(report: OwnReport, job: Job, outcome: Outcome): OwnReport {
  const isOffline = !useConnection.getState().isConnected;
  const after = finishJob(
    report,
    job,
    outcome.result === 'retry' ? { ...outcome, isOffline } : outcome,
    now(),
  );
  const isAnsweredUnseen = !report.receipt && (after.receipt || after.refusal) && !isInFront();
  return isAnsweredUnseen ? { ...after, untold: { kind: 'receipt', notes: [] } } : after;
}

export function createFlight(job: Job, { isHurried, isLive, onMoved, onEnded }: Listener): Flight {
  const controller = new AbortController();
  let progressCount = 0;

  function onProgress(sentBytes: number, totalBytes: number): void {
    // The first is only the phone's buffer filling.
    if (++progressCount > 1) onMoved();
    const percent = Math.floor((100 * sentBytes) / totalBytes / PERCENT_STEP) * PERCENT_STEP;
    if (isLive() && percent !== useMyReports.getState().sending?.percent)
      useMyReports.setState({ sending: { ...job, percent } });
  }

  return {
    job,
    async fly() {
      const startedAt = performance.now();
      const report = reportWithKey(job.key)!;
      useMyReports.setState({ sending: job });
      const outcome = await attempt(report, job, { signal: controller.signal, onProgress, isHurried });
      if (!isLive()) return outcome;
      const saving = updateReport(job.key, (latest) => settled(latest, job, outcome));
      onEnded(outcome, performance.now() - startedAt);
      // A file goes only once the record that no longer needs it is on disk.
      if (await saving) await releasePhotos(report.photos.map((photo) => photo.name));
      void tellNews();
      return outcome;
    },
    breakOff: () => controller.abort(),
    restart() {
      if (!UPLOADS.timeOutByThemselves || progressCount === 0) controller.abort();
    },
  };
}
