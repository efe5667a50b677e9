import { MAX_PHOTOS } from '@contract/limits';
import { holdsSomething } from '@/domain/report/draft';
import { isTooBigToOpen, type PickedPhoto } from '@/domain/report/photoRules';
import { SECOND_MS } from '@/domain/time';
import { succeeds, whenStore } from '@/lib/async';
import { encodePhoto } from '@/services/device/photoEncoder';
import { discardWorkFile, keepPhoto } from '@/services/device/photoFiles';
import { randomId } from '@/services/device/randomId';
import { currentDraft, saveDraft, useDraft, type PhotoProblem } from '@/stores/draft';
import { releasePhotos } from '../outbox/photoCleanup';
import { editDraft } from './editDraft';

/** Longer than the toast that offers Undo. */
const UNDO_MS = 15 * SECOND_MS;

const draftPhotos = (): string[] => currentDraft()?.photos ?? [];

function note(problem: PhotoProblem): void {
  useDraft.setState(({ photoProblems }) => {
    const isRepeat = problem.reason === 'tooMany' && photoProblems.some(({ reason }) => reason === 'tooMany');
    return { photoProblems: isRepeat ? photoProblems : [...photoProblems, problem] };
  });
}

/** Call before opening the camera or gallery. Gives the room that is left; at 0 the form says why. */
export function makeRoomForPhotos(): number {
  const room = Math.max(0, MAX_PHOTOS - draftPhotos().length - useDraft.getState().photosInHand);
  useDraft.setState({ photoProblems: room === 0 ? [{ reason: 'tooMany' }] : [] });
  return room;
}

async function attach(picked: PickedPhoto, draftKey: string): Promise<PhotoProblem | undefined> {
  const isDraftGone = (): boolean => currentDraft()?.key !== draftKey;
  const fileName = picked.fileName ?? undefined;
  if (isDraftGone()) return undefined;
  if (draftPhotos().length >= MAX_PHOTOS) return { reason: 'tooMany' };
  if (isTooBigToOpen(picked)) return { reason: 'tooLarge', fileName };

  const encoded = await encodePhoto(picked.uri).catch(() => null);
  if (!encoded) return { reason: encoded === null ? 'notAPhoto' : 'tooLarge', fileName };

  const name = `${randomId()}.jpg`;
  const isKept = await succeeds(keepPhoto(encoded.fullUri, name, 'full'));
  await succeeds(keepPhoto(encoded.smallUri, name, 'small'));
  if (isKept && !isDraftGone()) {
    await editDraft({ photos: [...draftPhotos(), name] });
    return undefined;
  }
  await releasePhotos([name]);
  return isKept ? undefined : { reason: 'noRoom', fileName };
}

export const photosSettled = (): Promise<void> =>
  whenStore(useDraft, ({ photosInHand }) => photosInHand === 0);

/** One at a time, as each is decoded at full size. A file that is refused costs only itself. */
export async function addPhotos(picks: readonly PickedPhoto[]): Promise<void> {
  if (picks.length === 0) return;
  const { generation } = useDraft.getState();
  while (useDraft.getState().photosInHand > 0) await photosSettled();

  useDraft.setState({ photosInHand: picks.length });
  const isWanted = useDraft.getState().generation === generation;
  if (isWanted) void editDraft();
  const draftKey = isWanted ? currentDraft()?.key : undefined;
  for (const picked of picks) {
    const problem = draftKey && (await attach(picked, draftKey));
    if (problem) note(problem);
    // The original still has its EXIF.
    await succeeds(discardWorkFile(picked.uri));
    useDraft.setState(({ photosInHand }) => ({ photosInHand: photosInHand - 1 }));
  }
  // A form whose only photo was refused is empty again.
  const draft = currentDraft();
  if (draft && !holdsSomething(draft)) await editDraft();
}

/** Gives a function that puts the photo back, for as long as its report is still in the form. */
export async function removePhoto(name: string): Promise<() => void> {
  const { draft: before, generation } = useDraft.getState();
  useDraft.setState({ photoProblems: [] });
  const isSaved = await editDraft({ photos: draftPhotos().filter((other) => other !== name) });
  let canUndo = true;
  setTimeout(() => {
    canUndo = false;
    if (isSaved) void releasePhotos([name]);
  }, UNDO_MS);

  return () => {
    const { draft, isSubmitting, generation: latest } = useDraft.getState();
    if (!before || !canUndo || isSubmitting || latest !== generation || draft?.photos.includes(name)) return;
    if (!draft) return void saveDraft(before);
    if (makeRoomForPhotos() === 0) return;
    const index = before.photos.indexOf(name);
    void editDraft({ photos: [...draft.photos.slice(0, index), name, ...draft.photos.slice(index)] });
  };
}
