import { inRoadOrder } from '../../../src/domain/road/chainage';
import { indexRates } from '../rateHistory';
import type { Road } from '../roadFile';
import { rupees } from '../words';
import { neighbours, unconfirmed, type Finding } from './finding';

const FEWEST_PLAZAS = 5;
/** An exit's booths stand on its ramps. */
const AT_INTERCHANGE_KM = 1.5;

/** Fares that never fall, and end at least twice as high as they start. */
const keepRising = (fares: number[]): boolean =>
  neighbours(fares).every(([before, after]) => after >= before) &&
  new Set(fares).size >= FEWEST_PLAZAS - 1 &&
  fares.at(-1)! >= 2 * fares[0]!;

/** A tariff by entry and exit, forced into plaza rates, has a plaza at each exit whose fare is that from one end. */
export function checkEntryExitTariff({ interchanges, plazas, rates, plazaFaresAddUp }: Road): Finding[] {
  if (plazaFaresAddUp) return [];
  const historyOf = indexRates(rates);
  const priced = plazas.flatMap((plaza) => {
    const fare = historyOf(plaza.id, 'CAR').at(-1)?.single;
    return fare === undefined ? [] : { plaza, fare };
  });
  const atExits = new Set(
    inRoadOrder(interchanges).flatMap(
      ({ chainageKm }) =>
        priced.find(({ plaza }) => Math.abs(plaza.chainageKm - chainageKm) <= AT_INTERCHANGE_KM) ?? [],
    ),
  );
  const fares = [...atExits].map(({ fare }) => fare);
  if (fares.length < FEWEST_PLAZAS || !(keepRising(fares) || keepRising([...fares].reverse()))) return [];
  const sum = fares.reduce((total, fare) => total + fare);
  return [
    unconfirmed(
      `This looks like an entry–exit tariff: ${fares.length} plazas stand at interchanges, with fares that rise with the distance from one end. ` +
        `The app adds plazas up, so it would quote a car ${rupees(sum)} end to end, not ${rupees(Math.max(...fares))}. ` +
        'Import the fares by Entry and Exit, as a list or a grid, in place of these rates. ' +
        'If a driver really pays at every one, import with --plaza-fares-add-up.',
    ),
  ];
}
