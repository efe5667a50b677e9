import { photosThatAre } from '@/domain/outbox/ownReport';
import { orElse, succeeds } from '@/lib/async';
import { deletePhoto, listPhotos, type PhotoSize } from '@/services/device/photoFiles';
import { currentDraft, useDraft } from '@/stores/draft';
import { allReports, useMyReports } from '@/stores/myReports';

const SIZES: PhotoSize[] = ['full', 'small'];

/** A full file is needed until it is delivered or the user gives it up; a small copy for as long as its report is kept. */
function namesInUse(size: PhotoSize): Set<string> {
  const inReports = allReports().flatMap((report) =>
    size === 'full' ? photosThatAre(report, 'waiting', 'refused') : report.photos.map((photo) => photo.name),
  );
  return new Set([...inReports, ...(currentDraft()?.photos ?? [])]);
}

async function deleteUnused(names: readonly string[], size: PhotoSize): Promise<void> {
  // Reports that could not be read may need any of them.
  if (useMyReports.getState().didReadFail) return;
  const inUse = namesInUse(size);
  await Promise.all(names.map((name) => inUse.has(name) || succeeds(deletePhoto(name, size))));
}

/** Deletes those of the photos that nothing needs any more. One that resists is swept at a later launch. */
export async function releasePhotos(names: readonly string[]): Promise<void> {
  await Promise.all(SIZES.map((size) => deleteUnused(names, size)));
}

/** Deletes what a kill left behind. Run it before the form can add a photo. */
export async function sweepOrphanPhotos(): Promise<void> {
  if (useMyReports.getState().unopenedKeys.length > 0 || useDraft.getState().isUnopened) return;
  await Promise.all(SIZES.map(async (size) => deleteUnused(await orElse(listPhotos(size), []), size)));
}
