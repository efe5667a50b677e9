import { isUnsent, waitingPhotos, type OwnReport } from '@/domain/outbox/ownReport';
import { retryRefused, skipWait, withoutPhotos } from '@/domain/outbox/transitions';
import { draftFrom } from '@/domain/report/draft';
import { randomId } from '@/services/device/randomId';
import { clearDraft, saveDraft } from '@/stores/draft';
import { removeReport, reportWithKey, updateReport, useMyReports } from '@/stores/myReports';
import { discardDraft } from '../drafting/editDraft';
import { releasePhotos } from './photoCleanup';

const photoNames = ({ photos }: OwnReport): string[] => photos.map((photo) => photo.name);

export const sendNow = (key: string): void => void updateReport(key, skipWait);

export const retryReport = (key: string): void => void updateReport(key, retryRefused);

export async function sendWithoutPhotos(key: string): Promise<void> {
  const report = reportWithKey(key);
  const isSaved = await updateReport(key, (latest) => skipWait(withoutPhotos(latest)));
  if (report && isSaved) await releasePhotos(photoNames(report));
}

function idleUnsentReport(key: string): OwnReport | undefined {
  const report = reportWithKey(key);
  return report && isUnsent(report) && useMyReports.getState().sending?.key !== key ? report : undefined;
}

/** False if it is in flight, has been delivered, or storage refuses. */
export async function deleteReport(key: string): Promise<boolean> {
  const report = idleUnsentReport(key);
  if (!report || !(await removeReport(report))) return false;
  await releasePhotos(photoNames(report));
  return true;
}

async function moveIntoForm(report: OwnReport): Promise<boolean> {
  await discardDraft();
  const draft = draftFrom(report, waitingPhotos(report), randomId(), Date.now());
  if ((await saveDraft(draft)) && (await deleteReport(report.key))) return true;
  await clearDraft();
  return false;
}

// A double tap joins the move under way. A second move would find the report gone, and empty the form too.
const moves = new WeakMap<OwnReport, Promise<boolean>>();

/** Moves a refused report back into the form, in place of any draft. It is on disk throughout. */
export async function editRefusedReport(key: string): Promise<boolean> {
  const report = idleUnsentReport(key);
  if (!report?.refusal) return false;
  const move = moves.get(report) ?? moveIntoForm(report).finally(() => moves.delete(report));
  moves.set(report, move);
  return move;
}

export const setHidden = (key: string, isHidden: boolean): void =>
  void updateReport(key, (report) => ({ ...report, isHidden }));

export const markOpened = (key: string): void =>
  void updateReport(key, (report) => (report.hasNews ? { ...report, hasNews: false } : report));
