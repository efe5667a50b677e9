import { isUnsent, type OwnReport } from '@/domain/outbox/ownReport';
import {
  dropRefusedPhotos,
  urged,
  withFound,
  withoutPhotos,
  type Outcome,
} from '@/domain/outbox/transitions';
import { draftFrom } from '@/domain/report/draft';
import { orElse } from '@/lib/async';
import { clockCorrectionMs, now } from '@/services/clock';
import { randomId } from '@/services/device/randomId';
import { clearDraft, saveDraft } from '@/stores/draft';
import { neverTried, removeReport, reportWithKey, updateReport, useMyReports } from '@/stores/myReports';
import { discardDraft } from '../drafting/editDraft';
import { lookFor } from './attempt';
import { releasePhotos } from './photoCleanup';
import { nextOutcome } from './sender';

const photoNames = ({ photos }: OwnReport): string[] => photos.map((photo) => photo.name);

/** "Send now" and Retry. It always tries, and gives how that went. */
export function tryNow(key: string): Promise<Outcome> {
  void updateReport(key, urged);
  return nextOutcome(key);
}

async function giveUpPhotos(key: string, change: (report: OwnReport) => OwnReport): Promise<void> {
  const report = reportWithKey(key);
  if ((await updateReport(key, change)) && report) await releasePhotos(photoNames(report));
}

export const sendWithoutPhotos = (key: string): Promise<void> =>
  giveUpPhotos(key, (report) => urged(withoutPhotos(report)));

export const deleteRefusedPhotos = (key: string): Promise<void> => giveUpPhotos(key, dropRefusedPhotos);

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

/** `arrived`: an earlier try turned out to have got through, so there is nothing to edit. */
export type EditResult = 'inForm' | 'arrived' | 'failed';

async function moveIntoForm(key: string): Promise<EditResult> {
  const incident = reportWithKey(key)?.unanswered ? await orElse(lookFor(key), undefined) : undefined;
  const report = idleUnsentReport(key);
  if (!report?.refusal) return 'failed';
  if (incident) {
    await giveUpPhotos(key, (latest) => withFound(latest, incident, now()));
    return 'arrived';
  }
  await discardDraft();
  const draft = draftFrom(report, randomId(), Date.now(), clockCorrectionMs());
  neverTried.add(draft.key);
  if ((await saveDraft(draft)) && (await deleteReport(key))) return 'inForm';
  await clearDraft();
  return 'failed';
}

// A double tap joins the move under way. A second move would find the report gone, and empty the form too.
const moves = new WeakMap<OwnReport, Promise<EditResult>>();

/** Moves a refused report back into the form, in place of any draft. It is on disk throughout. */
export async function editRefusedReport(key: string): Promise<EditResult> {
  const report = idleUnsentReport(key);
  if (!report?.refusal) return 'failed';
  const move = moves.get(report) ?? moveIntoForm(key).finally(() => moves.delete(report));
  moves.set(report, move);
  return move;
}

export const setHidden = (key: string, isHidden: boolean): void =>
  void updateReport(key, (report) => ({ ...report, isHidden }));

export const markOpened = (key: string): void =>
  void updateReport(key, (report) => (report.hasNews ? { ...report, hasNews: false } : report));
