import CheapRuler from 'cheap-ruler';
import type { LatLng } from '@contract/fields';

export interface Pixel {
  x: number;
  y: number;
}

export interface Viewport {
  metresPerPixel: number;
  /** From the centre to a corner. */
  radiusM: number;
  pixelOf(point: LatLng): Pixel;
  pointAt(pixel: Pixel): LatLng;
  shows(point: LatLng): boolean;
}

/** North up, with `spanM` of ground across the shorter side. Before its layout a map counts as one pixel. */
export function createViewport(centre: LatLng, spanM: number, width: number, height: number): Viewport {
  const { kx, ky } = new CheapRuler(centre.lat, 'meters');
  const metresPerPixel = spanM / Math.max(1, Math.min(width, height));
  const pointAt = ({ x, y }: Pixel): LatLng => ({
    lat: centre.lat - ((y - height / 2) * metresPerPixel) / ky,
    lng: centre.lng + ((x - width / 2) * metresPerPixel) / kx,
  });
  const { lat: north, lng: west } = pointAt({ x: 0, y: 0 });
  const { lat: south, lng: east } = pointAt({ x: width, y: height });
  return {
    metresPerPixel,
    radiusM: (Math.hypot(width, height) / 2) * metresPerPixel,
    pixelOf: ({ lat, lng }) => ({
      x: width / 2 + ((lng - centre.lng) * kx) / metresPerPixel,
      y: height / 2 - ((lat - centre.lat) * ky) / metresPerPixel,
    }),
    pointAt,
    shows: ({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east,
  };
}

export const pixelsApart = (a: Pixel, b: Pixel): number => Math.hypot(a.x - b.x, a.y - b.y);

/** Keeps each item that stands at least `apart` pixels from all those kept before it. */
export function spacedOut<Item extends Pixel>(items: readonly Item[], apart: number): Item[] {
  const kept: Item[] = [];
  for (const item of items) {
    if (kept.every((other) => pixelsApart(other, item) >= apart)) kept.push(item);
  }
  return kept;
}
