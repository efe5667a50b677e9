import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { RoadOutlineSchema, type RoadOutline } from '../contract/reference';

export const DEFAULT_ROAD = 'roads/bengaluru-mysuru.json';

/** The part of a road file that a build bundles. Parsing drops the rest, the rates above all. */
export function readRoadOutline(file: string): RoadOutline {
  const parsed = v.safeParse(RoadOutlineSchema, readJson(file));
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  throw unusable(file, `${v.getDotPath(issue) ?? 'the file'}: ${issue.message}`);
}

function readJson(file: string): unknown {
  try {
    return JSON.parse(readFileSync(file, 'utf8').replace(/^\uFEFF/, ''));
  } catch (error) {
    throw unusable(file, (error as Error).message);
  }
}

const unusable = (file: string, reason: string): Error =>
  new Error(`Cannot bundle the road ${file} (set by EXPRESSWAY_ROAD). ${reason}`);
