export const MAX_REFERENCE_BYTES = 1_500_000;
export const MAX_PHOTOS = 4;
export const MAX_PHOTO_BYTES = 2_000_000;
/** Counted in code points. */
export const MAX_DESCRIPTION_LENGTH = 500;
export const READ_TIMEOUT_MS = 8_000;
export const FEED_DAYS = 7;
