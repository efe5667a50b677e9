import * as v from 'valibot';
import { Id, type LatLng } from '@contract/fields';
import { ReferenceSchema, type Reference } from '@contract/reference';
import type { ReferenceReply } from '@contract/replies/reference';
import { allAtOnce, type Steps } from '@contract/replies/stepwise';
import type { Tariff } from '@/domain/tolls/tariff';
import { openFares, packFares, type PackedFares } from './packedFares';
import { packLine, unpackLine } from './packedLine';

/** All of a road but its long lists. */
export const RoadFactsSchema = v.object({
  ...v.omit(ReferenceSchema, [
    'interchanges',
    'plazas',
    'rates',
    'pairRates',
    'segments',
    'amenities',
    'line',
  ]).entries,
  spoiltPlazaIds: v.array(Id),
  unreadableAmenities: v.number(),
});

/** A road as it is stored, without its amenities. */
export interface PackedRoad extends Pick<Reference, 'interchanges' | 'plazas' | 'rates' | 'segments'> {
  facts: v.InferOutput<typeof RoadFactsSchema>;
  pairRates: PackedFares[];
  line: string[];
}

/** The served road, as the app uses it. Its amenities load apart from it. */
export type Road = Omit<Reference, 'amenities' | 'pairRates'> & Tariff;

export function* packRoad(reply: ReferenceReply): Steps<PackedRoad> {
  const { interchanges, plazas, rates, segments, pairRates = [], line = [], amenities: _, ...facts } = reply;
  return {
    facts,
    interchanges,
    plazas,
    rates,
    segments,
    pairRates: yield* packFares(pairRates),
    line: yield* packLine(line),
  };
}

/**
 * `road.line` is always the road's own, so no position is ever snapped to a stand-in for it. It is unpacked on
 * first use, unless `openLine` has done that in steps before.
 */
export function openRoad({ facts, pairRates, line, ...lists }: PackedRoad): {
  road: Road;
  openLine: () => Steps<void>;
} {
  let opened: { points?: LatLng[] } | undefined;
  function* openLine(): Steps<void> {
    if (opened) return;
    const points = yield* unpackLine(line);
    opened ??= { points };
  }
  const road: Road = { ...facts, ...lists, pairRates: openFares(pairRates) };
  // Not in the literal above, where a compiled spread would call the getter at once.
  Object.defineProperty(road, 'line', {
    enumerable: true,
    get() {
      allAtOnce(openLine());
      return opened?.points;
    },
  });
  return { road, openLine };
}
