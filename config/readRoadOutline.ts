import * as v from 'valibot';
import { RoadOutlineSchema, type RoadOutline } from '../contract/reference';
import { readRoadFile } from '../cli/road/roadFile';

/** The part of a road file that a build bundles. Parsing drops the rest, the rates above all. */
export function readRoadOutline(file: string): RoadOutline {
  try {
    return v.parse(RoadOutlineSchema, readRoadFile(file));
  } catch (error) {
    throw new Error(`Cannot bundle the road set by EXPRESSWAY_ROAD. ${(error as Error).message}`);
  }
}
