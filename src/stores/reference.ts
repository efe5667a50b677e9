import { create } from 'zustand';
import type { Amenity, Contact, RoadOutline } from '@contract/reference';
import type { Rows } from '@contract/replies/fields';
import type { ReferenceReply } from '@contract/replies/reference';
import { oneOfEachRole } from '@/domain/road/contacts';
import { createRoadLine, type DrawableLine } from '@/domain/road/roadLine';
import { orElse, succeeds } from '@/lib/async';
import { inSlices } from '@/lib/inSlices';
import { buildSettings } from '@/services/device/buildSettings';
import { openRoad, packRoad, type PackedRoad, type Road } from './road/packedRoad';
import { readStoredRoad, sweepStoredRoad, writeStoredRoad } from './road/storedRoad';

export type { Road };

interface ReferenceState {
  reference?: Road;
  syncedAt?: number;
  /** Undefined until `loadRestOfRoad` has read them. `lost` means that only a download can bring them back. */
  amenities?: Rows<Amenity> | 'lost';
  download: 'idle' | 'running';
  /** Why the last download failed. It stands until one succeeds. */
  failure?: 'signal' | 'server';
}

export const useReference = create<ReferenceState>(() => ({ download: 'idle' }));

/** Without the bundled ones, which are never stored, so that a later build can change them. */
let servedContacts: Contact[] = [];
let loadRest = async (): Promise<unknown> => undefined;
let restLoading: Promise<unknown> | undefined;

/** Puts a road in use. Its amenities are either at hand, or read when the rest is loaded. */
function adopt(
  packed: PackedRoad,
  syncedAt: number,
  amenities: Amenity[] | (() => Promise<Amenity[]>),
): void {
  servedContacts = packed.facts.contacts;
  const contacts = oneOfEachRole(servedContacts, buildSettings().road.contacts);
  const { road, openLine } = openRoad({ ...packed, facts: { ...packed.facts, contacts } });
  const counted = (rows: Amenity[]): Rows<Amenity> => ({
    rows,
    unreadable: packed.facts.unreadableAmenities,
  });

  restLoading = undefined;
  loadRest = async () => {
    await inSlices(openLine());
    if (typeof amenities !== 'function') return;
    const read = await orElse(amenities().then(counted), 'lost');
    if (useReference.getState().reference === road) useReference.setState({ amenities: read });
  };
  useReference.setState({
    reference: road,
    syncedAt,
    amenities: typeof amenities === 'function' ? undefined : counted(amenities),
  });
}

/** Puts a downloaded road in use, and then stores it. `stored` settles when that is over. */
export async function takeReference(
  reply: ReferenceReply,
  syncedAt: number,
): Promise<{ stored: Promise<boolean> }> {
  const packed = await inSlices(
    packRoad({ ...reply, contacts: oneOfEachRole(reply.contacts, servedContacts) }),
  );
  adopt(packed, syncedAt, reply.amenities);
  // If storage refuses, this launch still has the data and the next one downloads it again.
  return { stored: succeeds(writeStoredRoad(packed, reply.amenities, syncedAt)) };
}

/** What the first screen, SOS and a position need: all of the stored road but its amenities. */
export async function loadReference(): Promise<void> {
  const stored = await orElse(readStoredRoad(), undefined);
  if (stored && 'unpacked' in stored) {
    await takeReference(stored.unpacked, stored.syncedAt);
    return;
  }
  if (stored) adopt(stored.packed, stored.syncedAt, stored.readAmenities);
  void succeeds(sweepStoredRoad());
}

/** After `loadReference`: unpacks the line before a fix has to, and reads the amenities. Safe to call again. */
export const loadRestOfRoad = (): Promise<unknown> => (restLoading ??= loadRest());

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
