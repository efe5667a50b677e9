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
