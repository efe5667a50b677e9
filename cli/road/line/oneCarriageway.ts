import type { LatLng } from '../../../contract/fields';
import { findDoublingBack } from '../../../src/domain/road/doublingBack';
import { createPolyline, type Polyline } from '../../../src/domain/road/polyline';
import { OFF_ROAD_M } from '../../../src/domain/road/roadLine';
import { MAX_KM } from '../cells/numbers';
import { InputError } from '../importLog';
import { grouped, inKm } from '../words';
import { JOIN_M, joinPieces } from './joinPieces';
import { describePoint, rounded, withoutRepeats, type Piece } from './piece';
import { simplified } from './simplified';
import { doublesBack, splitAtTurns } from './splitAtTurns';

const MAX_PIECES = 10_000;
/** Both carriageways of the longest road, with its ramps. */
const MAX_DRAWN_M = 3 * MAX_KM * 1000;
const SAMPLES = [0, 0.25, 0.5, 0.75, 1];

function usablePieces(pieces: Piece[]): Piece[] {
  if (pieces.length > MAX_PIECES) {
    throw new InputError(
      `The line is in over ${grouped(MAX_PIECES)} pieces. Merge them, and export the road alone.`,
    );
  }
  const usable = pieces
    .map((piece) => withoutRepeats(piece.map(rounded)))
    .filter((piece) => piece.length >= 2);
  if (usable.length === 0) throw new InputError('The line has no length: all its points are at one place.');
  const drawnM = usable.reduce((sum, piece) => sum + createPolyline(piece).lengthM, 0);
  if (drawnM > MAX_DRAWN_M) {
    throw new InputError(
      `The line is ${inKm(drawnM)} long, which no road is. Look for points that are out of place or out of order.`,
    );
  }
  return usable;
}

/** The other carriageway and the ramps lie beside the line. Anything else is road that it failed to reach. */
function refuseUnreached(line: Polyline, unused: Polyline[]): void {
  const unreached = unused.filter((piece) =>
    SAMPLES.some((share) => !line.project(piece.pointAt(share * piece.lengthM), OFF_ROAD_M)),
  );
  const [nearest] = unreached
    .flatMap(({ points }) => [points[0]!, points.at(-1)!])
    .map((end) => ({ end, gapM: line.project(end, Infinity)!.offsetM }))
    .sort((a, b) => a.gapM - b.gapM);
  if (!nearest) return;
  const at = describePoint(nearest.end);
  throw new InputError(
    nearest.gapM > JOIN_M
      ? `The line has a gap of ${grouped(Math.round(nearest.gapM))} m, at ${at}. Close it, or delete the piece there if it is not the road.`
      : `The line branches or turns back at ${at}. Delete the part that is not the road.`,
  );
}

/** One line, rounded and simplified, from whatever a file holds; and the length that was drawn but left out. */
export function oneCarriageway(pieces: Piece[]): { points: LatLng[]; leftOutM: number } {
  const { points, unused } = joinPieces(splitAtTurns(usablePieces(pieces)));
  const whole = withoutRepeats(points);
  const line = createPolyline(whole);
  const doubling = findDoublingBack(line);
  if (doubling)
    throw new InputError(`${doublesBack(line, doubling)}. Keep one carriageway, and delete the rest.`);
  refuseUnreached(line, unused);
  return { points: simplified(whole), leftOutM: unused.reduce((sum, { lengthM }) => sum + lengthM, 0) };
}
