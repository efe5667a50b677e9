import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP_MS, SAME_SPOT_RADIUS, URGENT_CONTROL_ID, type TapRule } from './tapRule';

/** The wait is taken in steps, so that a slow redraw, in which the user sees nothing new, uses up only one. */
const STEPS = 3;

export const FINGER_PROP: string = 'onClick';

function distanceToUrgentControl(x: number, y: number): number {
  const box = document.getElementById(URGENT_CONTROL_ID)?.getBoundingClientRect();
  if (!box) return Infinity;
  return Math.hypot(Math.max(box.left - x, 0, x - box.right), Math.max(box.top - y, 0, y - box.bottom));
}

async function coverSpot(x: number, y: number): Promise<void> {
  const radius = Math.min(SAME_SPOT_RADIUS, distanceToUrgentControl(x, y));
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; left: ${x - radius}px; top: ${y - radius}px; padding: ${radius}px; border-radius: 50%; cursor: pointer; touch-action: manipulation`;
  // A second click would otherwise take the focus away, or select the words underneath.
  cover.onmousedown = (event) => event.preventDefault();
  document.body.append(cover);
  // An animation keeps real time, also where a test has stopped the page's clock and timers.
  for (let step = 0; step < STEPS; step += 1) {
    const pause = cover.animate(null, DOUBLE_TAP_MS / STEPS);
    await new Promise((resolve) => (pause.onfinish = pause.oncancel = resolve));
  }
  cover.remove();
}

/** Covers the tapped spot for a moment, so that a second tap reaches nothing. A keyboard's click has no spot. */
export function admitTap(event: GestureResponderEvent | undefined, rule?: TapRule): boolean {
  const { pageX, pageY, detail } = (event?.nativeEvent ?? {}) as Partial<MouseEvent>;
  if (pageX === undefined || pageY === undefined || detail === 0 || rule === 'urgent') return true;
  const [x, y] = [pageX - scrollX, pageY - scrollY];
  const control = event?.currentTarget as unknown as Element;
  if (rule !== 'repeats') void coverSpot(x, y);
  // By then, React has drawn the tap's result.
  else requestAnimationFrame(() => control.contains(document.elementFromPoint(x, y)) || coverSpot(x, y));
  return true;
}
