import { size } from '@/theme';

/**
 * Left out, a double tap on a control counts once. `repeats` is for one that is meant to be tapped again and
 * again, such as zoom. `urgent` is for the header's SOS button alone, which no other tap ever holds up.
 */
export type TapRule = 'repeats' | 'urgent';

export const URGENT_CONTROL_ID = 'urgent-control';

/** Android's own limit for a double tap. */
export const DOUBLE_TAP_MS = 300;
export const SAME_SPOT_RADIUS = size.target / 2;
