import * as v from 'valibot';
import { create } from 'zustand';
import { ReferenceSchema, type Reference, type RoadOutline } from '@contract/reference';
import { createRoadLine, type DrawableLine } from '@/domain/road/roadLine';
import { buildSettings } from '@/services/device/buildSettings';
import { storedFormat } from '@/services/device/storage';

const KEY = 'reference';
// Data and sync time share one value, so that they are saved in one write.
const format = storedFormat(1, v.object({ reference: ReferenceSchema, syncedAt: v.number() }));

interface ReferenceState {
  reference?: Reference;
  syncedAt?: number;
  /** How the last download went. */
  download: 'idle' | 'running' | 'failed';
}

export const useReference = create<ReferenceState>(() => ({ download: 'idle' }));

export async function loadReference(): Promise<void> {
  const stored = await format.read(KEY);
  if (stored.state === 'found') useReference.setState(stored.value);
}

export async function saveReference(reference: Reference, syncedAt: number): Promise<void> {
  useReference.setState({ reference, syncedAt });
  // If storage refuses, this launch still has the data and the next one downloads it again.
  await format.write(KEY, { reference, syncedAt }).catch(() => undefined);
}

/** The served road, or the bundled outline until there is one. */
export const selectRoad = ({ reference }: ReferenceState): RoadOutline => reference ?? buildSettings().road;

export const currentRoad = (): RoadOutline => selectRoad(useReference.getState());

const lines = new WeakMap<RoadOutline, DrawableLine>();

/** Indexed on first use, so that a launch which needs no position does not pay for it. */
export function lineOf(road: RoadOutline): DrawableLine {
  const line = lines.get(road) ?? createRoadLine(road, buildSettings().road.line);
  lines.set(road, line);
  return line;
}
