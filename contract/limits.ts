export const MAX_REFERENCE_BYTES = 5_000_000;
export const MAX_PHOTOS = 4;
export const MAX_PHOTO_BYTES = 2_000_000;
/** Counted in code points. */
export const MAX_DESCRIPTION_LENGTH = 500;
/** Counted in code points. */
export const MAX_MESSAGE_LENGTH = 500;
export const MAX_MESSAGES = 20;
/** Of silence: a reply that is still arriving goes on, for up to LONGEST_READ_MS. */
export const READ_TIMEOUT_MS = 8_000;
export const LONGEST_READ_MS = 120_000;
export const FEED_DAYS = 7;
/** Every phone rounds `since` down to a multiple of this, so that all ask for the same address. */
export const SINCE_STEP_MS = 300_000;
/** The longest that a CDN may keep the recent incidents, for a driver to be warned within 25 s. */
export const MAX_SHARED_CACHE_SECONDS = 5;
/** Past this gap from a reply's Date, the app takes the backend's time in place of the phone's. */
export const TOLERATED_CLOCK_ERROR_MS = 600_000;
