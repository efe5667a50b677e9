import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP_MS, SAME_SPOT_RADIUS, type TapRule } from './tapRule';

/** From one lift to the next, where `DOUBLE_TAP_MS` is only the time with the finger in the air. */
const WINDOW_MS = DOUBLE_TAP_MS + 100;
/** The wait for a frame can also be a whole phone call. */
const LONGEST_DRAW_MS = 1_000;

/** The prop by which a native view, such as a switch or a map, tells of a finger before it acts. */
export const FINGER_PROP: string = 'onTouchStart';

let last: { x: number; y: number; until: number; mayRepeat?: unknown } | undefined;

/**
 * False for the second tap of a double tap, whatever lies on that spot by now. It goes by the phone's own
 * stamp on each touch, since a busy app hears of both late. TalkBack and keyboards give no spot.
 */
export function admitTap(event: GestureResponderEvent | undefined, rule?: TapRule): boolean {
  if (event?.nativeEvent.pageX === undefined || rule === 'urgent') return true;
  const { pageX: x, pageY: y, timestamp } = event.nativeEvent;
  const isSameSpot = last && timestamp < last.until && Math.hypot(x - last.x, y - last.y) <= SAME_SPOT_RADIUS;
  if (isSameSpot && !(rule === 'repeats' && last?.mayRepeat === event.currentTarget)) return false;

  const mayRepeat = rule === 'repeats' ? event.currentTarget : undefined;
  const tap = (last = { x, y, until: timestamp + WINDOW_MS, mayRepeat });
  // On a slow phone, the user has seen nothing new until the tap's result is drawn.
  const heardAt = performance.now();
  requestAnimationFrame(() => (tap.until += Math.min(performance.now() - heardAt, LONGEST_DRAW_MS)));
  return true;
}
