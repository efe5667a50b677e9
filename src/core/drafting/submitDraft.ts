import { isUnsent, MAX_UNSENT_REPORTS, queuedReport, type OwnReport } from '@/domain/outbox/ownReport';
import { beginJob, finishJob, type Job } from '@/domain/outbox/transitions';
import { isMoving } from '@/domain/position/whereabouts';
import { contentOf, isRecent, needsAnswer, wasLeft, type Draft } from '@/domain/report/draft';
import { SECOND_MS } from '@/domain/time';
import { atMost, whenStore } from '@/lib/async';
import { randomId } from '@/services/device/randomId';
import { useConnection } from '@/stores/connection';
import { clearDraft, currentDraft, renewForm, useDraft, type DraftState } from '@/stores/draft';
import { getInstallId } from '@/stores/installId';
import { allReports, holdReport, saveNewReport } from '@/stores/myReports';
import { currentHere, selectPositionStatus, usePosition } from '@/stores/position';
import { currentRoad, lineOf } from '@/stores/reference';
import { attempt } from '../outbox/attempt';
import { photosSettled } from './draftPhotos';
import { discardDraft, editDraft } from './editDraft';

const DIRECTION_PATIENCE_MS = 3 * SECOND_MS;

type Problem = DraftState['problem'];

const isInForm = (key: string): boolean => currentDraft()?.key === key;

/** With no room to queue it, the report goes whole, under the same key, while the form still holds it. */
async function sendDirectly(report: OwnReport, draft: Draft): Promise<Problem> {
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
  const sent = (each: Draft): string => JSON.stringify([contentOf(each, lineOf(currentRoad())), each.photos]);
  if (sent(draft) !== sent(sentDirectly)) await editDraft({ key: randomId() });
}

/** GPS stops searching by itself within seconds, and a moving vehicle shows its direction in a fix or two. */
async function waitForGps(draft: Draft | undefined): Promise<void> {
  if (!draft?.type) return;
  if (wasLeft(draft, Date.now()) ? isRecent(draft, Date.now()) : !draft.point) {
    await whenStore(
      usePosition,
      (state) => selectPositionStatus(state) !== 'searching' || state.signal === 'off',
    );
  }
  const here = currentHere();
  if (here?.chainageM !== undefined && isMoving(here) && !here.direction && !currentDraft()?.direction) {
    await atMost(
      DIRECTION_PATIENCE_MS,
      whenStore(usePosition, (state) => !!state.here?.direction),
    );
  }
}

async function handOver(): Promise<{ key?: string; problem?: Problem }> {
  await waitForGps(currentDraft());
  // A second pick may be waiting behind the first.
  while (useDraft.getState().photosInHand > 0) await photosSettled();
  await renewKeyIfEdited();
  const draft = currentDraft();
  const content = draft && contentOf(draft, lineOf(currentRoad()));
  if (!draft || !content || needsAnswer(draft, Date.now(), currentHere()?.point))
    return { problem: { reason: 'faults' } };
  if (allReports().filter(isUnsent).length >= MAX_UNSENT_REPORTS) return { problem: { reason: 'queueFull' } };

  const { key, photos } = draft;
  const report = queuedReport({ key, installId: await getInstallId(), savedAt: Date.now() }, content, photos);
  if (await saveNewReport(report)) {
    await clearDraft();
    renewForm();
    return { key };
  }

  const problem = await sendDirectly(report, draft);
  // The user may have deleted their data meanwhile.
  if (!isInForm(key)) return {};
  if (problem) return { problem };
  await discardDraft();
  return { key };
}

/** Gives the report's key once it is on disk or delivered. Otherwise the form stays, and the store says why. */
export async function submitDraft(): Promise<string | undefined> {
  if (useDraft.getState().isSubmitting) return undefined;
  useDraft.setState({ isSubmitting: true, problem: undefined });
  try {
    const { key, problem } = await handOver();
    useDraft.setState({ problem });
    return key;
  } finally {
    useDraft.setState({ isSubmitting: false });
  }
}
