import type { LatLng } from '@contract/fields';
import { blankDraft, type Draft } from '@/domain/report/draft';
import { isCurrent } from '@/domain/road/fix';
import type { Stop } from '@/lib/async';
import { randomId } from '@/services/device/randomId';
import { clearDraft, currentDraft, saveDraft } from '@/stores/draft';
import { selectUsableReading, usePosition } from '@/stores/position';
import { releasePhotos } from '../outbox/photoCleanup';

/** The place and direction that GPS gives right now, if it gives any. */
export function placeByGps(): Pick<Draft, 'point' | 'direction'> | undefined {
  const reading = selectUsableReading(usePosition.getState());
  if (!reading || !isCurrent(reading.takenAt, Date.now())) return undefined;
  return { point: { lat: reading.fix.lat, lng: reading.fix.lng }, direction: reading.direction };
}

function withFirstFix(draft: Draft): Draft {
  const place = draft.point ? undefined : placeByGps();
  if (!place) return draft;
  // A fix that comes long after the start is as doubtful as an old place, so it is dated from the start.
  return {
    ...draft,
    point: place.point,
    direction: draft.direction ?? place.direction,
    placedAt: draft.startedAt,
  };
}

/** The first change starts the report, which freezes its time and, from the first usable fix, its place. */
export function editDraft(change: Partial<Draft> = {}): Promise<boolean> {
  const draft = withFirstFix(currentDraft() ?? blankDraft(randomId(), Date.now()));
  // Again afterwards, for a change that takes the place away.
  return saveDraft(withFirstFix({ ...draft, ...change }));
}

export const moveDraftTo = (point: LatLng): void => void editDraft({ point, placedAt: Date.now() });

export function followFirstFix(): Stop {
  return usePosition.subscribe(() => {
    const draft = currentDraft();
    if (draft && withFirstFix(draft) !== draft) void editDraft();
  });
}

export async function discardDraft(): Promise<void> {
  const photos = currentDraft()?.photos ?? [];
  if (await clearDraft()) await releasePhotos(photos);
}
