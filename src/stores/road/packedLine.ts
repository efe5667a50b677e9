import * as v from 'valibot';
import { Latitude, Longitude, type LatLng } from '@contract/fields';
import type { Steps } from '@contract/replies/stepwise';
import { unpack } from './unpack';

/** Few enough to parse in one step. */
const POINTS_A_PIECE = 100;
const Piece = v.array(v.tuple([Latitude, Longitude]));

/** As pieces of JSON, which cost a launch next to nothing until they are opened. */
export function* packLine(points: readonly LatLng[]): Steps<string[]> {
  const pieces: string[] = [];
  for (let start = 0; start < points.length; start += POINTS_A_PIECE) {
    pieces.push(
      JSON.stringify(points.slice(start, start + POINTS_A_PIECE).map(({ lat, lng }) => [lat, lng])),
    );
    yield;
  }
  return pieces;
}

/** Undefined for a road that has no line, or whose line is corrupt. */
export function* unpackLine(pieces: readonly string[]): Steps<LatLng[] | undefined> {
  const points: LatLng[] = [];
  for (const text of pieces) {
    const piece = unpack(Piece, text);
    if (!piece) return undefined;
    for (const [lat, lng] of piece) points.push({ lat, lng });
    yield;
  }
  return points.length > 0 ? points : undefined;
}
