import { useMemo } from 'react';
import type { Direction, LatLng } from '@contract/fields';
import { useRoad } from '@/hooks/useRoad';
import { useDraft } from '@/stores/draft';
import { selectUsableReading, usePosition } from '@/stores/position';
import { lineOf } from '@/stores/reference';

export interface DraftPlace {
  point?: LatLng;
  /** Absent with no point, and off the expressway. */
  chainageM?: number;
  direction?: Direction;
}

/** The draft's frozen place. Until the form is touched, it follows GPS. */
export function useDraftPlace(): DraftPlace {
  const road = useRoad();
  const frozen = useDraft((state) => state.draft?.point);
  const chosenDirection = useDraft((state) => state.draft?.direction);
  const live = usePosition((state) => (frozen ? undefined : selectUsableReading(state)));
  const point = frozen ?? live?.fix;
  const chainageM = useMemo(() => point && lineOf(road).snap(point)?.chainageM, [road, point]);
  return { point, chainageM, direction: chosenDirection ?? live?.direction };
}
