import type { LatLng } from '../../../contract/fields';
import { metresBetween, type Polyline } from '../../../src/domain/road/polyline';
import { InputError } from '../importLog';
import { describePoint, straightness } from './piece';

/** A piece that passes this close to the line's end can carry it on. */
export const JOIN_M = 50;
/** JOIN_M in degrees, with room to spare. */
const JOIN_DEGREES = 0.001;
/** Far enough to tell the road from a ramp that leaves it. */
const LOOK_M = 300;
/** Two carriageways differ in length by less than this, and then the file's first is taken. */
const SAME_LENGTH = 0.99;
/** More than any interchange has. Each is tried at every step, so this bounds the work. */
const MOST_AT_ONE_PLACE = 100;

interface Spare {
  line: Polyline;
  south: number;
  north: number;
  west: number;
  east: number;
}

interface Way {
  spare: Spare;
  points: () => LatLng[];
  offsetM: number;
  straight: number;
}

function toSpare(line: Polyline): Spare {
  const spare = { line, south: 90, north: -90, west: 180, east: -180 };
  for (const { lat, lng } of line.points) {
    spare.south = Math.min(spare.south, lat - JOIN_DEGREES);
    spare.north = Math.max(spare.north, lat + JOIN_DEGREES);
    spare.west = Math.min(spare.west, lng - JOIN_DEGREES);
    spare.east = Math.max(spare.east, lng + JOIN_DEGREES);
  }
  return spare;
}

/** The ways along a piece that lead on from the end of a line which came from `behind`. */
function waysOn(spare: Spare, behind: LatLng, end: LatLng): Way[] {
  const { line } = spare;
  const foot = line.project(end, JOIN_M);
  if (!foot) return [];
  return [1, -1].flatMap((sign) => {
    const restM = sign > 0 ? line.lengthM - foot.alongM : foot.alongM;
    const straight = straightness(
      behind,
      end,
      line.pointAt(foot.alongM),
      line.pointAt(foot.alongM + sign * LOOK_M),
    );
    // The other carriageway may end a little further on, and is not worth a step sideways.
    if (restM <= foot.offsetM || straight <= 0) return [];
    const points = (): LatLng[] => {
      const rest = line.points.filter((_, index) => sign * (line.alongM[index]! - foot.alongM) >= 0);
      return sign > 0 ? rest : rest.reverse();
    };
    return { spare, points, offsetM: Math.round(foot.offsetM), straight };
  });
}

/** Adds to the end of `points` for as long as a spare piece leads on: the nearest, and of those the straightest. */
function extend(points: LatLng[], spares: Spare[]): void {
  for (;;) {
    const end = points.at(-1)!;
    const behind = points.findLast((point) => metresBetween(point, end) > JOIN_M) ?? points[0]!;
    const near = spares.filter(
      ({ south, north, west, east }) =>
        end.lat > south && end.lat < north && end.lng > west && end.lng < east,
    );
    if (near.length > MOST_AT_ONE_PLACE) {
      throw new InputError(
        `Over ${MOST_AT_ONE_PLACE} pieces of line crowd at ${describePoint(end)}. Merge them, and export the road alone.`,
      );
    }
    const [way] = near
      .flatMap((spare) => waysOn(spare, behind, end))
      .sort((a, b) => a.offsetM - b.offsetM || b.straight - a.straight);
    if (!way) return;
    spares.splice(spares.indexOf(way.spare), 1);
    for (const point of way.points()) points.push(point);
  }
}

/** Grows the longest piece at both ends. The others may come in any order, run either way, and overlap. */
export function joinPieces(pieces: Polyline[]): { points: LatLng[]; unused: Polyline[] } {
  const longestM = Math.max(...pieces.map(({ lengthM }) => lengthM));
  const start = pieces.find(({ lengthM }) => lengthM >= longestM * SAME_LENGTH)!;
  const spares = pieces.filter((piece) => piece !== start).map(toSpare);
  const points = [...start.points];
  extend(points, spares);
  extend(points.reverse(), spares);
  return { points: points.reverse(), unused: spares.map(({ line }) => line) };
}
