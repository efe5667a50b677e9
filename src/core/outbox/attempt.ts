import { waitingPhotos, type OwnReport } from '@/domain/outbox/ownReport';
import { failureForStatus, type Job, type Outcome } from '@/domain/outbox/transitions';
import { RequestFailure } from '@/services/api/RequestFailure';
import { postIncident, putPhoto } from '@/services/api/incidents';
import { readPhoto } from '@/services/device/photoFiles';

function photoNamesFor(report: OwnReport, job: Job): string[] {
  if (job.part === 'photo') return [report.photos[job.index]!.name];
  return job.part === 'whole' ? waitingPhotos(report) : [];
}

function outcomeOf(error: unknown): Outcome {
  // A photo that could not be read just now, say. Anything unforeseen is tried again, never dropped.
  if (!(error instanceof RequestFailure)) return { result: 'retry', cause: 'server' };
  const { status, serverMessage, retryAfterMs } = error.detail;
  if (status !== undefined) return failureForStatus(status, serverMessage, retryAfterMs);
  if (error.kind === 'cancelled') return { result: 'interrupted' };
  return { result: 'retry', cause: error.kind === 'unreadable' ? 'server' : 'link' };
}

/** Makes one request for a job and says how it went. It never rejects. */
export async function attempt(report: OwnReport, job: Job, signal?: AbortSignal): Promise<Outcome> {
  try {
    const names = photoNamesFor(report, job);
    const files = await Promise.all(names.map(readPhoto));
    const photos = files.filter((file) => file !== undefined);
    if (photos.length < names.length) {
      return { result: 'photosMissing', names: names.filter((_, index) => !files[index]) };
    }

    const sender = { key: report.key, installId: report.installId, signal };
    if (job.part !== 'photo')
      return { result: 'received', receipt: await postIncident(report.content, photos, sender) };
    await putPhoto(report.receipt!.id, job.index, photos[0]!, sender);
    return { result: 'photoStored' };
  } catch (error) {
    return outcomeOf(error);
  }
}
