import type { Direction, LatLng } from '@contract/fields';
import { blankDraft, holdsSomething, touched, wasLeft, type Draft } from '@/domain/report/draft';
import type { Stop } from '@/lib/async';
import { randomId } from '@/services/device/randomId';
import { clearDraft, currentDraft, renewForm, saveDraft, useDraft } from '@/stores/draft';
import { neverTried } from '@/stores/myReports';
import { currentHere, usePosition } from '@/stores/position';
import { releasePhotos } from '../outbox/photoCleanup';

/** The run of fixes on which GPS placed the draft. Like the direction itself, it does not outlive the app. */
let placed: { key: string; run: number } | undefined;

/** Fills in the first usable fix, and a direction that is learnt later on the same run. */
function withGps(draft: Draft): Draft {
  const here = currentHere();
  if (!here) return draft;
  // After an absence the vehicle may be anywhere.
  if (!draft.point && !draft.absence && !wasLeft(draft, Date.now())) {
    placed = { key: draft.key, run: here.run };
    return {
      ...draft,
      point: here.point,
      placedBy: draft.placedBy ?? 'gps',
      direction: draft.direction ?? here.direction,
    };
  }
  const isSameRun = placed?.key === draft.key && placed.run === here.run;
  return isSameRun && !draft.direction && here.direction ? { ...draft, direction: here.direction } : draft;
}

function beginDraft(now: number): Draft {
  const key = randomId();
  neverTried.add(key);
  return blankDraft(key, now);
}

/** A report starts when it first holds something, which freezes its time and place. Emptied, it ends. */
export function editDraft(change: Partial<Draft> = {}): Promise<boolean> {
  const now = Date.now();
  const before = currentDraft();
  // GPS goes first so that a typed km keeps the direction, and again for a change that takes the place away.
  const draft = withGps({
    ...withGps(before ? touched(before, now) : beginDraft(now)),
    ...change,
  });
  if (holdsSomething(draft) || useDraft.getState().photosInHand > 0) return saveDraft(draft);
  return before ? clearDraft() : Promise.resolve(true);
}

export const moveDraftTo = (point: LatLng): void => void editDraft({ point, placedBy: 'hand' });

export const chooseDirection = (direction: Direction): void =>
  void editDraft({ direction, isDirectionChosen: true });

export function moveDraftToGps(): void {
  const here = currentHere();
  if (!here) return;
  // A direction from elsewhere would be a guess here, unless the user chose it.
  const chosen = currentDraft()?.isDirectionChosen ? currentDraft()?.direction : undefined;
  void editDraft({ point: here.point, placedBy: 'held', direction: here.direction ?? chosen });
  placed = { key: currentDraft()!.key, run: here.run };
}

export const keepThereAndThen = (): void => void editDraft({ absence: 'answered' });

/** The report starts again, with what was typed. */
export function restartHereAndNow(): void {
  void editDraft({
    startedAt: Date.now(),
    absence: undefined,
    point: undefined,
    placedBy: undefined,
    direction: undefined,
    isDirectionChosen: undefined,
  });
  renewForm();
}

export function placeDraftByGps(): Stop {
  return usePosition.subscribe(() => {
    const draft = currentDraft();
    const filled = draft && withGps(draft);
    if (filled && filled !== draft) void saveDraft(filled);
  });
}

export async function discardDraft(): Promise<void> {
  const photos = currentDraft()?.photos ?? [];
  const clearing = clearDraft();
  renewForm();
  if (await clearing) await releasePhotos(photos);
}
