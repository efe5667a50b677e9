import { stopAll, type Stop } from '@/lib/async';
import { onFrontChange } from '@/services/device/foreground';
import { clearDraft, currentDraft, loadDraft, setDraftAside } from '@/stores/draft';
import { loadMyReports, reportWithKey, useMyReports } from '@/stores/myReports';
import { sweepOrphanPhotos } from './photoCleanup';
import { startSender } from './sender';

/** Loads the stored reports, again if need be. A kill just after Submit leaves a draft that is already one of them. */
export async function openStoredReports(): Promise<void> {
  await loadMyReports();
  const key = currentDraft()?.key;
  if (key && (reportWithKey(key) || useMyReports.getState().unopenedKeys.includes(key))) await clearDraft();
}

/** Picks up where the last launch stopped, however it ended, and starts sending. */
export async function openOutbox(): Promise<Stop> {
  await loadDraft();
  await openStoredReports();
  const { didReadFail, unopenedKeys } = useMyReports.getState();
  // The reports could not even be listed, so the draft may be one of them, which Submit would overwrite.
  if (didReadFail && unopenedKeys.length === 0 && currentDraft()) setDraftAside();
  await sweepOrphanPhotos();
  return stopAll(
    startSender(),
    onFrontChange((inFront) => inFront && useMyReports.getState().didReadFail && void openStoredReports()),
  );
}
