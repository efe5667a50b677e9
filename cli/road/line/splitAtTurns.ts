import { findDoublingBack, type DoublingBack } from '../../../src/domain/road/doublingBack';
import { createPolyline, lastBelow, type Polyline } from '../../../src/domain/road/polyline';
import { InputError } from '../importLog';
import { describePoint, straightness, type Piece } from './piece';

/** Enough for a survey drive that went up and down a few times. */
const MAX_TURNS = 12;
const TURN_WITHIN_M = 300;
const STILL_AHEAD = Math.cos(Math.PI / 3);

export const doublesBack = (line: Polyline, { alongM }: DoublingBack): string =>
  `The line doubles back on itself near ${describePoint(line.pointAt(alongM))}`;

/** Out and back, the turn is about halfway between the two passes: at the first point that does not lead on. */
function cutAtTurn(line: Polyline, { alongM, earlierM }: DoublingBack): Piece[] {
  const { points } = line;
  const halfwayM = (alongM + earlierM) / 2;
  const approach = Math.max(1, lastBelow(line.alongM, halfwayM - TURN_WITHIN_M));
  const last = Math.min(points.length - 2, lastBelow(line.alongM, halfwayM + TURN_WITHIN_M) + 1);
  const leadsOn = (index: number): boolean =>
    straightness(points[approach - 1]!, points[approach]!, points[index]!, points[index + 1]!) > STILL_AHEAD;
  let turn = Math.min(approach, last);
  while (turn < last && leadsOn(turn)) turn++;
  return [points.slice(0, turn + 1), points.slice(turn)];
}

/** Twice the same way, the longest edge between the two passes is the jump back. */
function cutOutJump({ points, alongM: pointsM }: Polyline, { alongM, earlierM }: DoublingBack): Piece[] {
  const lengthOf = (edge: number): number => pointsM[edge + 1]! - pointsM[edge]!;
  let jump = lastBelow(pointsM, earlierM);
  for (let edge = jump; pointsM[edge]! < alongM; edge++) if (lengthOf(edge) > lengthOf(jump)) jump = edge;
  return [points.slice(0, jump + 1), points.slice(jump + 1)];
}

/** Cuts each piece that doubles back, such as both carriageways drawn as one line, into pieces that do not. */
export function splitAtTurns(pieces: Piece[]): Polyline[] {
  let turns = 0;
  function split(piece: Piece): Polyline[] {
    if (piece.length < 2) return [];
    const line = createPolyline(piece);
    const found = findDoublingBack(line);
    if (!found) return [line];
    if (++turns > MAX_TURNS) {
      throw new InputError(
        `${doublesBack(line, found)}, and in many other places. Draw one carriageway, once.`,
      );
    }
    return (found.isSameWay ? cutOutJump : cutAtTurn)(line, found).flatMap(split);
  }
  // One straight edge between two turns is a jump, not road.
  const isRoad = (part: Polyline, index: number, parts: Polyline[]): boolean =>
    part.points.length > 2 || index === 0 || index === parts.length - 1;
  return pieces.flatMap((piece) => split(piece).filter(isRoad));
}
