import { isUnsent, MAX_UNSENT_REPORTS, queuedReport, type OwnReport } from '@/domain/outbox/ownReport';
import { beginJob, finishJob, type Job } from '@/domain/outbox/transitions';
import { contentOf, type Draft } from '@/domain/report/draft';
import { whenStore } from '@/lib/async';
import { randomId } from '@/services/device/randomId';
import { useConnection } from '@/stores/connection';
import { clearDraft, currentDraft, useDraft, type DraftState } from '@/stores/draft';
import { getInstallId } from '@/stores/installId';
import { allReports, holdReport, saveNewReport } from '@/stores/myReports';
import { selectPositionStatus, usePosition } from '@/stores/position';
import { currentRoad, lineOf } from '@/stores/reference';
import { attempt } from '../outbox/attempt';
import { photosSettled } from './draftPhotos';
import { discardDraft, editDraft } from './editDraft';

type Setback = DraftState['setback'];

const isInForm = (key: string): boolean => currentDraft()?.key === key;

/** With no room to queue it, the report goes whole, under the same key, while the form still holds it. */
async function sendDirectly(report: OwnReport, draft: Draft): Promise<Setback> {
  if (!useConnection.getState().isConnected) return { reason: 'noRoom' };
  useDraft.setState({ sentDirectly: draft });
  const job: Job = { key: report.key, part: 'whole' };
  const outcome = await attempt(report, job);
  const after = finishJob(beginJob(report, job), job, outcome, Date.now());
  if (outcome.result === 'photosMissing') return sendDirectly(after, draft);
  if (outcome.result === 'refused') return { reason: 'refused', message: outcome.message };
  if (outcome.result !== 'received') return { reason: 'noRoom' };
  if (isInForm(report.key) && !(await saveNewReport(after))) holdReport(after);
  return undefined;
}

/** The backend answers a key that it has seen as it did the first time, which would drop the edit. */
async function renewKeyIfEdited(): Promise<void> {
  const { draft, sentDirectly } = useDraft.getState();
  if (!sentDirectly || draft?.key !== sentDirectly.key) return;
  if (JSON.stringify(draft) !== JSON.stringify(sentDirectly)) await editDraft({ key: randomId() });
}

async function handOver(): Promise<{ key?: string; setback?: Setback }> {
  if (currentDraft()?.type && !currentDraft()?.point) {
    // GPS is on its way, and stops searching by itself within seconds.
    await whenStore(
      usePosition,
      (state) => selectPositionStatus(state) !== 'searching' || state.signal === 'off',
    );
  }
  // A second pick may be waiting behind the first.
  while (useDraft.getState().photosInHand > 0) await photosSettled();
  await renewKeyIfEdited();
  const draft = currentDraft();
  const content = draft && contentOf(draft, lineOf(currentRoad()));
  if (!draft || !content) return { setback: { reason: 'faults' } };
  if (allReports().filter(isUnsent).length >= MAX_UNSENT_REPORTS) return { setback: { reason: 'queueFull' } };

  const { key, photos } = draft;
  const report = queuedReport({ key, installId: await getInstallId(), savedAt: Date.now() }, content, photos);
  if (await saveNewReport(report)) {
    await clearDraft();
    return { key };
  }

  const setback = await sendDirectly(report, draft);
  // The user may have deleted their data meanwhile.
  if (!isInForm(key)) return {};
  if (setback) return { setback };
  await discardDraft();
  return { key };
}

/** Gives the report's key once it is on disk or delivered. Otherwise the form stays, and the store says why. */
export async function submitDraft(): Promise<string | undefined> {
  if (useDraft.getState().isSubmitting) return undefined;
  useDraft.setState({ isSubmitting: true, setback: undefined });
  try {
    const { key, setback } = await handOver();
    useDraft.setState({ setback });
    return key;
  } finally {
    useDraft.setState({ isSubmitting: false });
  }
}
