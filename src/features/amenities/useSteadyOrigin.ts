import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import type { LatLng } from '@contract/fields';
import { bestKnown } from '@/domain/position/whereabouts';
import { metresBetween } from '@/domain/road/polyline';
import { SECOND_MS } from '@/domain/time';
import { stopAll } from '@/lib/async';
import { usePosition } from '@/stores/position';

const RESORT_AFTER_M = 250;
const HANDS_OFF_FOR_MS = 4 * SECOND_MS;
/** Someone who has scrolled down is still reading. */
const READING_FOR_MS = 30 * SECOND_MS;

export interface ListTouches {
  /** The moment that a finger lands, which a press reports only after a delay. */
  onTouch: () => false;
  onPressIn: () => void;
  onPressOut: () => void;
  onScroll: (offsetY: number) => void;
  onListGone: () => void;
}

/** The point that the list is sorted from. It follows the best known place, but never while the list is in the user's hand. */
export function useSteadyOrigin(): { point?: LatLng; touches: ListTouches } {
  const [point, setPoint] = useState<LatLng>();
  const hand = useRef({ isPressing: false, isScrolledDown: false, touchedAt: -Infinity });

  useFocusEffect(
    useCallback(() => {
      let sortedFrom: LatLng | undefined;
      function follow(): void {
        const { here, rough } = usePosition.getState();
        const fix = bestKnown(here, rough)?.point;
        const { isPressing, isScrolledDown, touchedAt } = hand.current;
        const handsOffMs = isScrolledDown ? READING_FOR_MS : HANDS_OFF_FOR_MS;
        const isInHand = isPressing || performance.now() - touchedAt < handsOffMs;
        if (!fix || (sortedFrom && (isInHand || metresBetween(sortedFrom, fix) < RESORT_AFTER_M))) return;
        sortedFrom = fix;
        setPoint(fix);
      }
      follow();
      // A vehicle that has stopped may send no further fix once the hand is off.
      const timer = setInterval(follow, SECOND_MS);
      return stopAll(usePosition.subscribe(follow), () => clearInterval(timer));
    }, []),
  );

  const touches = useMemo((): ListTouches => {
    const touch = (change: Partial<typeof hand.current>): void => {
      Object.assign(hand.current, change, { touchedAt: performance.now() });
    };
    return {
      onTouch() {
        touch({});
        return false;
      },
      onPressIn: () => touch({ isPressing: true }),
      onPressOut: () => touch({ isPressing: false }),
      onScroll: (offsetY) => touch({ isScrolledDown: offsetY > 0 }),
      onListGone: () => void Object.assign(hand.current, { isPressing: false, isScrolledDown: false }),
    };
  }, []);
  return { point, touches };
}
