export const PHOTO_LONG_SIDE_PX = 1600;
/** Tried in turn until the file is within the limit. */
export const PHOTO_QUALITIES = [0.7, 0.5, 0.3];
/** The copy that stays on the phone after the photo is delivered. */
export const SMALL_COPY_LONG_SIDE_PX = 640;

const MAX_PICKED_BYTES = 50_000_000;
const MAX_PICKED_PIXELS = 210_000_000;

export interface Size {
  width: number;
  height: number;
}

/** A picker gives 0 or nothing for what it does not know. */
export interface PickedPhoto extends Size {
  uri: string;
  fileName?: string | null;
  fileSize?: number;
}

export const isTooBigToOpen = ({ width, height, fileSize = 0 }: PickedPhoto): boolean =>
  fileSize > MAX_PICKED_BYTES || width * height > MAX_PICKED_PIXELS;

/** Only the long side is given, since the resizer stretches when it has both. Undefined when it already fits. */
export function shrinkTo({ width, height }: Size, longSidePx: number): Partial<Size> | undefined {
  if (Math.max(width, height) <= longSidePx) return undefined;
  return width >= height ? { width: longSidePx } : { height: longSidePx };
}
