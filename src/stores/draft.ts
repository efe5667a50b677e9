import { create } from 'zustand';
import type { OwnReport } from '@/domain/outbox/ownReport';
import { DraftSchema, type Draft } from '@/domain/report/draft';
import { succeeds } from '@/lib/async';
import { removeStored, storedFormat, writeBeforeCache } from '@/services/device/storage';

const KEY = 'draft';

/** Version 1 noted when the place was last set or said to hold, and not by whom. */
function upgrade(data: unknown): unknown {
  const { startedAt, placedAt = startedAt, point } = data as Record<string, unknown>;
  return { ...(data as object), touchedAt: placedAt, placedBy: point ? 'held' : undefined };
}

const format = storedFormat(2, DraftSchema, upgrade);

export type PhotoProblem =
  { reason: 'tooMany' } | { reason: 'notAPhoto' | 'tooLarge' | 'noRoom'; fileName?: string };

export interface DraftState {
  draft?: Draft;
  /** Grows when the draft is discarded, replaced or started again, so that the form forgets what it holds itself. */
  generation: number;
  /** The last write failed, so the draft would not survive a kill. */
  isUnsaved: boolean;
  /** A stored draft could not be opened, and its photos must be kept. */
  isUnopened: boolean;
  photosInHand: number;
  photoProblems: PhotoProblem[];
  isSubmitting: boolean;
  /** The report that was last sent straight from the form, for want of room, and not answered. */
  sentDirectly?: OwnReport;
  /** Why the last Submit did not go through. */
  problem?: { reason: 'faults' | 'queueFull' | 'noRoom' | 'refused'; message?: string };
}

export const useDraft = create<DraftState>(() => ({
  generation: 0,
  isUnsaved: false,
  isUnopened: false,
  photosInHand: 0,
  photoProblems: [],
  isSubmitting: false,
}));

export const currentDraft = (): Draft | undefined => useDraft.getState().draft;

export const renewForm = (): void =>
  useDraft.setState(({ generation }) => ({ generation: generation + 1, photoProblems: [] }));

export async function loadDraft(): Promise<void> {
  const stored = await format.read(KEY);
  useDraft.setState({
    draft: stored.state === 'found' ? stored.value : undefined,
    isUnopened: stored.state === 'newer' || stored.state === 'unreadable',
  });
}

/** Leaves the stored draft, and its photos, for the next launch. */
export function setDraftAside(): void {
  useDraft.setState({ draft: undefined, isUnopened: true });
}

export async function saveDraft(draft: Draft): Promise<boolean> {
  useDraft.setState({ draft });
  const isSaved = !useDraft.getState().isUnopened && (await writeBeforeCache(format, KEY, currentDraft));
  if (currentDraft()?.key === draft.key) useDraft.setState({ isUnsaved: !isSaved });
  return isSaved;
}

/** Empties the form, and tells whether the stored draft is gone too. One that was never opened is left alone. */
export async function clearDraft(): Promise<boolean> {
  const { isUnopened } = useDraft.getState();
  useDraft.setState({
    draft: undefined,
    sentDirectly: undefined,
    isUnsaved: false,
    problem: undefined,
  });
  return isUnopened || succeeds(removeStored([KEY]));
}

export async function eraseDraft(): Promise<void> {
  useDraft.setState({ isUnopened: false });
  renewForm();
  if (!(await clearDraft())) throw new Error('The draft could not be erased');
}
