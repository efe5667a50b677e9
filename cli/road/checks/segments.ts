import { VEHICLE_CLASSES, type Reference, type Segment } from '../../../contract/reference';
import { inRoadOrder, toKm, toMetres } from '../../../src/domain/road/chainage';
import { stretchOf } from '../../../src/domain/road/segments';
import { CLASS_NAMES } from '../words';
import { error, unfinished, warning, type Finding } from './finding';

const between = (lowM: number, highM: number): string => `from km ${toKm(lowM)} to km ${toKm(highM)}`;

function checkCover({ interchanges, segments }: Reference): Finding[] {
  const inOrder = inRoadOrder(interchanges);
  const [startM, endM] = [toMetres(inOrder[0]!.chainageKm), toMetres(inOrder.at(-1)!.chainageKm)];
  const findings: Finding[] = [];
  const reportGap = (fromM: number, toM: number, about: Finding['about']): void => {
    const [lowM, highM] = [Math.max(fromM, startM), Math.min(toM, endM)];
    if (lowM >= highM) return;
    findings.push(error(`Segments leave a gap ${between(lowM, highM)}, where a journey has no time.`, about));
  };

  let coveredToM = -Infinity;
  let furthest: Segment | undefined;
  for (const row of [...segments].sort((a, b) => stretchOf(a).lowM - stretchOf(b).lowM)) {
    const { lowM, highM } = stretchOf(row);
    const about = { row, field: 'fromChainage' };
    reportGap(coveredToM, lowM, about);
    if (lowM === highM) findings.push(error(`The segment at km ${toKm(lowM)} has no length.`, about));
    else if (lowM < coveredToM) {
      findings.push(error(`Segments overlap ${between(lowM, Math.min(highM, coveredToM))}.`, about));
    }
    if (highM > coveredToM) [coveredToM, furthest] = [highM, row];
  }
  reportGap(coveredToM, Infinity, furthest && { row: furthest, field: 'toChainage' });
  return findings;
}

function checkSpeeds(row: Segment): Finding[] {
  const { lowM, highM } = stretchOf(row);
  const segment = `The segment ${between(lowM, highM)}`;
  const findings: Finding[] = [];
  const unlimited = VEHICLE_CLASSES.filter((vehicleClass) => !row.speedLimitKmh[vehicleClass]);
  if (unlimited.length > 0) {
    const classes = unlimited.map((vehicleClass) => CLASS_NAMES[vehicleClass]).join(', ');
    findings.push(
      warning(`${segment} has no limit, and so no speed alert, for ${classes}.`, {
        row,
        field: `speedLimitKmh.${unlimited[0]}`,
      }),
    );
  }
  if (row.avgSpeedKmh > (row.speedLimitKmh.CAR ?? Infinity)) {
    findings.push(
      warning(`${segment} has an average speed above its limit for cars.`, { row, field: 'avgSpeedKmh' }),
    );
  }
  return findings;
}

export function checkSegments(road: Reference): Finding[] {
  if (road.segments.length === 0)
    return [unfinished('The road has no segments yet, so no journey has a time.')];
  return [...checkCover(road), ...road.segments.flatMap(checkSpeeds)];
}
