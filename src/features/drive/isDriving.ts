import { DRIVING_ABOVE_KMH } from '@/domain/speed/speedRule';
import { selectHere, type PositionState } from '@/stores/position';

/** Too fast to be asked for a tap. */
export const isDriving = (state: PositionState): boolean =>
  (selectHere(state)?.speedKmh ?? 0) > DRIVING_ABOVE_KMH;
