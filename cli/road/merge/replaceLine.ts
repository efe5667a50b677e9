import type { LatLng } from '../../../contract/fields';
import type { Reference } from '../../../contract/reference';
import { findDoublingBack } from '../../../src/domain/road/doublingBack';
import { createPolyline } from '../../../src/domain/road/polyline';
import { fitToPlaces } from '../../../src/domain/road/roadLine';
import type { Inputs } from '../files/readInputs';
import { InputError, type ImportLog } from '../importLog';
import { oneCarriageway } from '../line/oneCarriageway';
import { isSamePoint } from '../line/piece';
import { counted, inKm } from '../words';

export interface NewLine {
  file: string;
  points: LatLng[];
}

/** Less than this is the overlap of pieces, and not worth a word. */
const LEFT_OUT_M = 100;

const isSameLine = (a: LatLng[], b: LatLng[] | undefined): boolean =>
  a.length === b?.length && a.every((point, index) => isSamePoint(point, b[index]));

/** The line that a file's pieces make. Undefined, with the cause logged, if they make none. */
export function buildLine(
  road: Reference,
  { file, pieces }: NonNullable<Inputs['line']>,
  log: ImportLog,
): NewLine | undefined {
  // An exported line comes back as it is stored, however that was simplified.
  const isStored = pieces.length === 1 && isSameLine(pieces[0]!, road.line);
  if (isStored && !findDoublingBack(createPolyline(road.line!))) return { file, points: road.line! };
  try {
    const { points, leftOutM } = oneCarriageway(pieces);
    if (leftOutM > LEFT_OUT_M) {
      const message = `Kept one line of ${inKm(createPolyline(points).lengthM)}. Left out ${inKm(leftOutM)} beside it, such as the other carriageway or ramps.`;
      log.warnings.push({ source: { file }, message });
    }
    return { file, points };
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    log.errors.push({ source: { file }, message: error.message });
    return undefined;
  }
}

/** Stores the line in the direction of rising km, so that the way in which it was drawn makes no difference. */
export function replaceLine(road: Reference, { file, points }: NewLine, log: ImportLog): Reference {
  const isSame = isSameLine(points, road.line) || isSameLine([...points].reverse(), road.line);
  const line = isSame ? road.line! : [...(fitToPlaces(createPolyline(points), road)?.points ?? points)];
  if (!isSame)
    log.changes.push(
      `${road.line?.length ? 'Replaced' : 'Added'} the line: ${counted(line.length, 'point')}`,
    );
  log.origins.set(line, () => ({ file }));
  return { ...road, line };
}
