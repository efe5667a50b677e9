import { PHOTO_UPLOAD_FEATURE } from '@contract/reference';
import type { OwnReport } from '@/domain/outbox/ownReport';
import {
  beginJob,
  finishJob,
  givesWayTo,
  isStillWanted,
  nextJob,
  skipWait,
  type Job,
} from '@/domain/outbox/transitions';
import { stopAll, type Stop } from '@/lib/async';
import { isInFront, onFrontChange } from '@/services/device/foreground';
import { onReconnect, useConnection } from '@/stores/connection';
import { allReports, reportWithKey, updateReport, useMyReports } from '@/stores/myReports';
import { useReference } from '@/stores/reference';
import { attempt } from './attempt';
import { createLinkProbe } from './linkProbe';
import { releasePhotos } from './photoCleanup';
import { createWaitTimers } from './waitTimers';

interface Flight {
  job: Job;
  controller: AbortController;
}

const canSendTextFirst = (): boolean =>
  useReference.getState().reference?.features?.includes(PHOTO_UPLOAD_FEATURE) ?? false;

const waitsForLink = (report: OwnReport): boolean => report.wait?.cause === 'link';

function skipWaits(reports: readonly OwnReport[] = allReports()): void {
  for (const { key } of reports) void updateReport(key, skipWait);
}

/** Sends whatever the store holds, one request at a time. Nothing calls it: it follows the store. */
export function startSender(): Stop {
  let flight: Flight | undefined;
  let isStopped = false;
  const keepWaitTimers = createWaitTimers();
  const probe = createLinkProbe(
    () => flight !== undefined,
    ({ restartsUpload, skipsWait }) => {
      if (restartsUpload) flight?.controller.abort();
      if (skipsWait) skipWaits(allReports().filter(waitsForLink));
    },
  );

  async function fly({ job, controller }: Flight): Promise<void> {
    const startedAt = performance.now();
    useMyReports.setState({ sending: job });
    const isRecorded = await updateReport(job.key, (report) => beginJob(report, job));
    const report = reportWithKey(job.key);
    if (!report) return;

    // A text may go alone only once the disk says so. A later launch could otherwise repeat the key with the
    // photos, and take the first receipt to cover them.
    const request: Job = job.part === 'text' && !isRecorded ? { key: job.key, part: 'whole' } : job;
    if (job.part === 'whole') probe.longUploadStarted();
    const outcome = await attempt(report, request, controller.signal);
    if (isStopped) return;
    if (outcome.result === 'received' || outcome.result === 'photoStored') probe.uploadSucceeded();
    const saving = updateReport(job.key, (latest) => finishJob(latest, job, outcome, Date.now()));
    if (outcome.result === 'retry' && outcome.cause === 'link')
      probe.uploadFailed(performance.now() - startedAt);
    // A file goes only once the record that no longer needs it is on disk.
    if (await saving) await releasePhotos(report.photos.map((photo) => photo.name));
  }

  function mustBreakOff({ job }: Flight, next: Job | undefined): boolean {
    const report = reportWithKey(job.key);
    return !report || !next || !isStillWanted(report, job) || givesWayTo(job, next);
  }

  function advance(): void {
    if (isStopped) return;
    const reports = allReports();
    const { isConnected } = useConnection.getState();
    const next = isConnected ? nextJob(reports, canSendTextFirst()) : undefined;
    keepWaitTimers(reports);

    if (flight) {
      if (mustBreakOff(flight, next)) flight.controller.abort();
    } else if (next) {
      flight = { job: next, controller: new AbortController() };
      void fly(flight).finally(() => {
        flight = undefined;
        if (!isStopped) useMyReports.setState({ sending: undefined });
      });
    }
    probe.setRunning(isConnected && isInFront() && (flight !== undefined || reports.some(waitsForLink)));
  }

  skipWaits();
  const stopListening = stopAll(
    useMyReports.subscribe(advance),
    useConnection.subscribe(advance),
    onReconnect(() => skipWaits()),
    onFrontChange((inFront) => {
      if (inFront) skipWaits();
      advance();
    }),
  );
  advance();

  return () => {
    isStopped = true;
    stopListening();
    flight?.controller.abort();
    keepWaitTimers([]);
    probe.setRunning(false);
  };
}
