import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Reference } from '../contract/reference';
import { createRoadLine } from '../src/domain/road/roadLine';

const readRoad = (path: string): Reference => JSON.parse(readFileSync(path, 'utf8'));

/** A fresh copy each time, free to change. */
export const shippedRoad = (): Reference => readRoad(join(__dirname, '../roads/bengaluru-mysuru.json'));

export const FIRST = 'nice-road';
export const LAST = 'mysuru-ring-road';

/** Third-party samples, which are kept beside the checkout and never in it. Undefined when they are absent. */
export function sampleData(name: string): string | undefined {
  const path = join(__dirname, '../../shared/data', name);
  return existsSync(path) ? path : undefined;
}

const line = createRoadLine(shippedRoad());

/** The coordinates of a km on the shipped road. */
export const pointAtKm = (km: number) => line.pointAt(km * 1000);

/** The GPS course of a vehicle at that km. */
export const courseAtKm = (km: number, direction = 'UP') =>
  (line.snap(pointAtKm(km))!.bearing + (direction === 'UP' ? 360 : 540)) % 360;

/** At right angles to the road at this km. */
export function besideKm(km: number, metres: number) {
  const [here, ahead] = [pointAtKm(km), pointAtKm(km + 0.1)];
  const squeeze = Math.cos((here.lat * Math.PI) / 180);
  const bearing = Math.atan2((ahead.lng - here.lng) * squeeze, ahead.lat - here.lat) + Math.PI / 2;
  const degrees = metres / 111_000;
  return {
    lat: here.lat + degrees * Math.cos(bearing),
    lng: here.lng + (degrees * Math.sin(bearing)) / squeeze,
  };
}
