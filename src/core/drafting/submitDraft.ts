import {
  isUnsent,
  MAX_UNSENT_REPORTS,
  queuedReport,
  withClockChecked,
  type OwnReport,
} from '@/domain/outbox/ownReport';
import { isMoving } from '@/domain/position/whereabouts';
import { contentOf, faultsIn, isRecent, needsAnswer, wasLeft, type Draft } from '@/domain/report/draft';
import { SECOND_MS } from '@/domain/time';
import { atMost, whenStore } from '@/lib/async';
import { clockCorrectionMs } from '@/services/clock';
import { randomId } from '@/services/device/randomId';
import { currentDraft, useDraft, type DraftState } from '@/stores/draft';
import { getInstallId } from '@/stores/installId';
import {
  allReports,
  dropReport,
  holdReport,
  removeReport,
  reportWithKey,
  saveNewReport,
  updateReport,
  wasWritten,
} from '@/stores/myReports';
import { currentHere, selectPositionStatus, usePosition } from '@/stores/position';
import { currentRoad, lineOf } from '@/stores/reference';
import { moveTyped } from '@/stores/typed';
import { nextOutcome } from '../outbox/sender';
import { photosSettled } from './draftPhotos';
import { discardDraft, editDraft } from './editDraft';

const DIRECTION_PATIENCE_MS = 3 * SECOND_MS;

type Problem = DraftState['problem'];
type OnSaved = (key: string) => void;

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
      // GPS goes off as the app leaves, and Android then stops the timer.
      whenStore(usePosition, (state) => !!state.here?.direction || state.signal === 'off'),
    );
  }
}

async function reportOf(draft: Draft): Promise<OwnReport> {
  const leftOut = useDraft
    .getState()
    .photoProblems.flatMap((problem) => (problem.reason === 'tooMany' ? [] : (problem.fileName ?? '')));
  const identity = { key: draft.key, installId: await getInstallId(), savedAt: Date.now() };
  const report = queuedReport(identity, contentOf(draft, lineOf(currentRoad()))!, draft.photos);
  return {
    ...withClockChecked(report, clockCorrectionMs()),
    leftOut: leftOut.length > 0 ? leftOut : undefined,
    messages: draft.replaces?.messages ?? [],
  };
}

/** A backend answers a key that it has seen as it did the first time, which would drop an edit. */
function isEditedSince(sent: OwnReport, report: OwnReport): boolean {
  const whatWent = ({ content, photos }: OwnReport): string =>
    JSON.stringify([{ ...content, observedAt: undefined }, photos.map(({ name }) => name)]);
  return whatWent(sent) !== whatWent(report);
}

/** With no room to queue it, the sender gets one try at it while the form still holds it. */
async function sendDirectly(report: OwnReport): Promise<Problem> {
  holdReport(report);
  const outcome = await nextOutcome(report.key);
  const tried = reportWithKey(report.key);
  if (!tried || tried.receipt) return undefined;
  // Room may have been made meanwhile, and one write is enough to queue it.
  await updateReport(report.key, (latest) => ({ ...latest }));
  if (wasWritten(report.key) || reportWithKey(report.key)?.receipt) return undefined;
  useDraft.setState({ sentDirectly: tried });
  if (!(await removeReport(tried))) dropReport(report.key);
  return outcome.result === 'refused'
    ? { reason: 'refused', message: outcome.message }
    : { reason: 'noRoom' };
}

async function handOver(onSaved?: OnSaved): Promise<{ key?: string; problem?: Problem }> {
  await waitForGps(currentDraft());
  // A second pick may be waiting behind the first.
  while (useDraft.getState().photosInHand > 0) await photosSettled();
  const { draft, sentDirectly, generation } = useDraft.getState();
  if (!draft || faultsIn(draft).length > 0 || needsAnswer(draft, Date.now(), currentHere()?.point))
    return { problem: { reason: 'faults' } };
  if (allReports().filter(isUnsent).length >= MAX_UNSENT_REPORTS) return { problem: { reason: 'queueFull' } };

  const fresh = await reportOf(draft);
  if (sentDirectly?.key === draft.key && isEditedSince(sentDirectly, fresh)) {
    await editDraft({ key: randomId() });
    return handOver(onSaved);
  }
  const { unanswered = 0, isTextFirst = false } = sentDirectly?.key === draft.key ? sentDirectly : {};
  const report = { ...fresh, unanswered, isTextFirst };
  const problem = (await saveNewReport(report)) ? undefined : await sendDirectly(report);
  // The user may have deleted their data meanwhile.
  if (useDraft.getState().generation !== generation) return {};
  if (problem) return { problem };
  if (draft.replaces) await moveTyped(draft.replaces.key, report.key);
  onSaved?.(report.key);
  await discardDraft();
  return { key: report.key };
}

/**
 * Gives the report's key once it is on disk or delivered. Otherwise the form stays, and the store says why.
 * `onSaved` comes just before the draft is cleared, so that a screen need not draw an empty form in between.
 */
export async function submitDraft(onSaved?: OnSaved): Promise<string | undefined> {
  if (useDraft.getState().isSubmitting) return undefined;
  useDraft.setState({ isSubmitting: true, problem: undefined });
  try {
    const { key, problem } = await handOver(onSaved);
    useDraft.setState({ problem });
    return key;
  } finally {
    useDraft.setState({ isSubmitting: false });
  }
}
