import { retryRefusedPhotos } from '@/domain/outbox/transitions';
import { isFollowed } from '@/domain/outbox/ownReport';
import { stopAll, succeeds, type Stop } from '@/lib/async';
import { now } from '@/services/clock';
import { onFrontChange } from '@/services/device/foreground';
import { sweepUploads } from '@/services/device/upload';
import { clearDraft, currentDraft, loadDraft, setDraftAside } from '@/stores/draft';
import { allReports, loadMyReports, removeReport, updateReport, useMyReports } from '@/stores/myReports';
import { keepTypedFor, loadTyped } from '@/stores/typed';
import { sweepOrphanPhotos } from './photoCleanup';
import { startSender } from './sender';

/**
 * Loads the stored reports, again if need be. A kill just after Submit leaves a draft that is already one of
 * them, and a kill during Edit leaves the refused report beside its draft.
 */
export async function openStoredReports(): Promise<void> {
  // One that was in memory already may be in the middle of a Submit or an Edit, which sees to its own draft.
  const opened = await loadMyReports();
  const draft = currentDraft();
  if (!draft) return;
  const replaced = opened.find(({ key }) => key === draft.replaces?.key);
  const isSubmitted =
    opened.some(({ key }) => key === draft.key) || useMyReports.getState().unopenedKeys.includes(draft.key);
  if (isSubmitted || (replaced && !(replaced.refusal && (await removeReport(replaced))))) await clearDraft();
}

export async function reopenIfUnread(): Promise<void> {
  if (useMyReports.getState().didReadFail) await openStoredReports();
}

/** Picks up where the last launch stopped, however it ended, and starts sending. */
export async function openOutbox(): Promise<Stop> {
  await Promise.all([loadDraft(), loadTyped()]);
  await openStoredReports();
  const { didReadFail, unopenedKeys } = useMyReports.getState();
  // Some reports could not be read, so the draft may be one of them, which Submit would overwrite or double.
  const { replaces } = currentDraft() ?? {};
  const isUnsure = unopenedKeys.length === 0 || (replaces && unopenedKeys.includes(replaces.key));
  if (didReadFail && isUnsure && currentDraft()) setDraftAside();
  if (!didReadFail)
    void keepTypedFor([...allReports().map(({ key }) => key), ...unopenedKeys, replaces?.key]);
  await Promise.all([sweepOrphanPhotos(), succeeds(sweepUploads())]);
  // A proxy's refusal often passes.
  for (const report of allReports())
    if (isFollowed(report, now())) void updateReport(report.key, retryRefusedPhotos);
  return stopAll(
    startSender(),
    onFrontChange((inFront) => inFront && void reopenIfUnread()),
  );
}
