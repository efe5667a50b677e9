import { useMemo } from 'react';
import { create } from 'zustand';
import { placeOf, type RoadPlace } from '@/domain/position/whereabouts';
import { useRoad } from '@/hooks/useRoad';
import { useDraft } from '@/stores/draft';
import { selectHere, usePosition } from '@/stores/position';
import { lineOf } from '@/stores/reference';

/** The draft's frozen place. An empty form holds none, and shows where the vehicle is. */
export function useDraftPlace(): Partial<RoadPlace> {
  const road = useRoad();
  const hasStarted = useDraft((state) => state.draft !== undefined);
  const point = useDraft((state) => state.draft?.point);
  const direction = useDraft((state) => state.draft?.direction);
  const here = usePosition((state) => (hasStarted ? undefined : selectHere(state)));
  const frozen = useMemo(() => point && placeOf(point, lineOf(road).snap(point)), [road, point]);
  return here ?? { ...frozen, direction };
}

export const useAnsweredBySubmit = create<boolean>(() => false);

/** Whether the choice of carriageway stands by Submit: while the report lacks it, and once it is made there. */
export function useAsksDirection(): boolean {
  const { standing } = useDraftPlace();
  const isAnsweredHere = useAnsweredBySubmit();
  return useDraft(({ draft }) => !!draft && standing !== 'off' && (!draft.direction || isAnsweredHere));
}
