import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { admitTap, FINGER_PROP } from './tapGuard';

interface NativeTaps {
  /** Spread these on the view. */
  fingerProps: object;
  /** Ask in its handlers, before acting. */
  isSecondTap: () => boolean;
}

/** Guards a view that handles touches by itself, such as a switch or a map, against double taps. */
export function useNativeTaps(): NativeTaps {
  const isSecond = useRef(false);
  return {
    fingerProps: {
      [FINGER_PROP]: (event: GestureResponderEvent) => void (isSecond.current = !admitTap(event)),
    },
    isSecondTap: () => isSecond.current,
  };
}
