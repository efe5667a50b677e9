import { LONGEST_READ_MS, READ_TIMEOUT_MS } from '@contract/limits';
import type { Incident } from '@contract/replies/incidents';
import { isSameReport, lookUpSince } from '@/domain/outbox/lookUp';
import {
  listingThatProves,
  waitingPhotos,
  withClockChecked,
  type OwnReport,
} from '@/domain/outbox/ownReport';
import { beginPost, failureForStatus, type Job, type Outcome } from '@/domain/outbox/transitions';
import { atMost } from '@/lib/async';
import { logError } from '@/lib/logger';
import { getIncident, getIncidentsSince } from '@/services/api/incidents';
import { isLackOfSignal, RequestFailure } from '@/services/api/RequestFailure';
import { postIncident, postMessage, putPhoto, type Sending } from '@/services/api/uploads';
import { startWatchdog } from '@/services/api/watchdog';
import { clockCorrectionMs, now, onBackendTime } from '@/services/clock';
import { isInFront, onFrontChange } from '@/services/device/foreground';
import { hasPhoto } from '@/services/device/photoFiles';
import { UPLOADS } from '@/services/device/upload';
import { allReports, neverTried, reportWithKey, updateReport } from '@/stores/myReports';

/** iOS suspends the app within seconds of its leaving, and the upload has to be handed over by then. */
const HURRIED_LOOK_MS = 2_000;
const MOST_LOOKS = 4;
const CLOCK_PATIENCE_MS = 2_000;

export type Watching = Pick<Sending, 'signal' | 'onProgress'> & { isHurried?: boolean };

/** The report's own record, if an earlier POST arrived. Rejects when the list cannot be read. */
export function lookFor(key: string, signal?: AbortSignal): Promise<Incident | undefined> {
  return onBackendTime(async () => {
    const report = reportWithKey(key);
    if (!report) return undefined;
    const correctionMs = clockCorrectionMs();
    const since = Math.min(
      ...[report, withClockChecked(report, correctionMs)].map((each) => lookUpSince(each, now())),
    );
    const { rows } = await getIncidentsSince(since, { signal });
    const isClaimed = (id: string): boolean => allReports().some(({ receipt }) => receipt?.id === id);
    return rows.find((incident) => isSameReport(report.content, incident) && !isClaimed(incident.id));
  });
}

interface Look {
  incident?: Incident;
  didBackendAnswer: boolean;
  /** The phone may have put the app to sleep meanwhile, which fails a request however good the link is. */
  mayHaveSlept?: boolean;
}

async function look(key: string, { signal, isHurried }: Watching): Promise<Look> {
  const startedAt = performance.now();
  let wasBehind = !isInFront();
  const patience = startWatchdog(isHurried && wasBehind ? HURRIED_LOOK_MS : LONGEST_READ_MS, signal);
  const stopListening = onFrontChange((inFront) => {
    wasBehind = true;
    if (!inFront && UPLOADS.outliveApp) patience.allow(HURRIED_LOOK_MS);
  });
  try {
    return { incident: await lookFor(key, patience.signal), didBackendAnswer: true };
  } catch (error) {
    const mayHaveSlept = wasBehind && performance.now() - startedAt >= READ_TIMEOUT_MS;
    return { didBackendAnswer: !isLackOfSignal(error), mayHaveSlept };
  } finally {
    stopListening();
    patience.end();
  }
}

/** The spec's backend knows no idempotency key. If the look fails the report goes anyway: a duplicate beats a loss. */
async function lookBeforePost(key: string, watching: Watching): Promise<Outcome | undefined> {
  let last = await look(key, watching);
  for (let looks = 1; last.mayHaveSlept && looks < MOST_LOOKS; looks++) last = await look(key, watching);
  const { incident, didBackendAnswer } = last;
  if (incident) return { result: 'found', incident };
  return reportWithKey(key)?.onItsWayMs ? { result: 'notYet', didBackendAnswer } : undefined;
}

/** After a launch with no signal, no reply has yet shown whether the time in the report is right. */
async function learnClock(signal: AbortSignal): Promise<undefined> {
  if (clockCorrectionMs() === undefined)
    await atMost(CLOCK_PATIENCE_MS, getIncidentsSince(now(), { signal }));
}

async function missingOf(names: readonly string[]): Promise<Outcome | undefined> {
  const isKept = await Promise.all(names.map(hasPhoto));
  const missing = names.filter((_, index) => !isKept[index]);
  return missing.length > 0 ? { result: 'photosMissing', names: missing } : undefined;
}

async function post(report: OwnReport, job: Job, watching: Watching): Promise<Outcome> {
  const { key, installId } = report;
  const early =
    (await missingOf(waitingPhotos(report))) ??
    (await (neverTried.has(key) ? learnClock(watching.signal) : lookBeforePost(key, watching)));
  if (early) return early;
  if (watching.signal.aborted) return { result: 'interrupted' };

  neverTried.delete(key);
  const begin = (latest: OwnReport): OwnReport =>
    beginPost(withClockChecked(latest, clockCorrectionMs()), job, UPLOADS.outliveApp);
  const isRecorded = await updateReport(key, begin);
  // A text may go alone only once the disk says so. A later launch could otherwise repeat the key with the
  // photos, and take the first receipt to cover them.
  if (!isRecorded && !(report.isTextFirst && report.unanswered > 0))
    void updateReport(key, (latest) => ({ ...latest, isTextFirst: false }));

  const begun = reportWithKey(key);
  if (!begun) return { result: 'interrupted' };
  const photos = begun.isTextFirst ? [] : waitingPhotos(begun);
  const { observedAt } = begun.content;
  const content = { ...begun.content, observedAt: observedAt && notAfterNow(Date.parse(observedAt)) };
  const receipt = await postIncident({ key, content }, photos, {
    ...watching,
    installId,
    mayOutliveApp: isRecorded,
  });
  return { result: 'received', receipt };
}

const notAfterNow = (time: number): string => new Date(Math.min(time, now())).toISOString();

async function sendPhoto(report: OwnReport, index: number, sending: Sending): Promise<Outcome> {
  const { id } = report.receipt!;
  const { name } = report.photos[index]!;
  const missing = await missingOf([name]);
  if (missing) return missing;
  if (await putPhoto(id, index, name, sending)) return { result: 'stored' };
  const { photoUrls } = await getIncident(id, report.installId, sending.signal);
  return photoUrls.length >= listingThatProves(report, index) ? { result: 'stored' } : { result: 'refused' };
}

async function sendMessage(report: OwnReport, messageKey: string, sending: Sending): Promise<Outcome> {
  const { messages } = withClockChecked(report, clockCorrectionMs());
  const { text, callbackPhone, writtenAt } = messages.find(({ key }) => key === messageKey)!;
  await postMessage(
    report.receipt!.id,
    messageKey,
    { text, callbackPhone, writtenAt: notAfterNow(writtenAt) },
    sending,
  );
  return { result: 'stored' };
}

function outcomeOf(error: unknown): Outcome {
  if (!(error instanceof RequestFailure)) {
    // Anything unforeseen is tried again, never dropped.
    logError(error);
    return { result: 'retry', cause: 'server' };
  }
  const { status, serverMessage, retryAfterMs } = error.detail;
  if (status !== undefined) return failureForStatus(status, serverMessage, retryAfterMs);
  if (error.kind === 'cancelled') return { result: 'interrupted' };
  return { result: 'retry', cause: error.kind === 'unreadable' ? 'server' : 'link' };
}

/** Does one job and says how it went. It never rejects. */
export async function attempt(report: OwnReport, job: Job, watching: Watching): Promise<Outcome> {
  // Photos and messages are safe to repeat, so it does no harm if one arrives after a kill.
  const sending = { ...watching, installId: report.installId, mayOutliveApp: true };
  try {
    if (job.part === 'photo') return await sendPhoto(report, job.index, sending);
    if (job.part === 'message') return await sendMessage(report, job.messageKey, sending);
    return await post(report, job, watching);
  } catch (error) {
    return outcomeOf(error);
  }
}
