import CheapRuler from 'cheap-ruler';
import type { LatLng } from '@contract/fields';

export interface Pixel {
  x: number;
  y: number;
}

export interface Viewport {
  pixelOf(point: LatLng): Pixel;
  pointAt(pixel: Pixel): LatLng;
  shows(pixel: Pixel): boolean;
}

/** North up, with `spanM` of ground across the shorter side. */
export function createViewport(centre: LatLng, spanM: number, width: number, height: number): Viewport {
  const { kx, ky } = new CheapRuler(centre.lat, 'meters');
  const scale = Math.min(width, height) / spanM;
  return {
    pixelOf: ({ lat, lng }) => ({
      x: width / 2 + (lng - centre.lng) * kx * scale,
      y: height / 2 - (lat - centre.lat) * ky * scale,
    }),
    pointAt: ({ x, y }) => ({
      lat: centre.lat - (y - height / 2) / (ky * scale),
      lng: centre.lng + (x - width / 2) / (kx * scale),
    }),
    shows: ({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height,
  };
}

/** Keeps each item that stands at least `apart` pixels from all those kept before it. */
export function spacedOut<Item extends Pixel>(items: readonly Item[], apart: number): Item[] {
  const kept: Item[] = [];
  for (const item of items) {
    if (kept.every((other) => Math.hypot(other.x - item.x, other.y - item.y) >= apart)) kept.push(item);
  }
  return kept;
}
