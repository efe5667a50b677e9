import { html } from 'hono/html';
import { VEHICLE_CLASSES, type Reference } from '../../../contract/reference';
import { inRoadOrder } from '../../../src/domain/road/chainage';
import { chargingPlazas, plazaRates, rateInForce } from '../../../src/domain/tolls/tariff';
import type { Html } from '../../standIn/operator/page/html';
import { datesOfInterest, fareTable, MAX_PRICED_INTERCHANGES } from '../fareTable';
import { CLASS_NAMES, FARES, grouped, type Fares } from '../words';

type Faulty = Set<object | undefined>;

function fareCell(fares: Fares | undefined, faulty: Faulty): Html {
  if (!fares) return html`<td class="faulty">none</td>`;
  const [single, ...others] = FARES.map((fare) => (fares[fare] === undefined ? '–' : grouped(fares[fare])));
  const more = others.some((text) => text !== '–') && html`<small>${others.join(' · ')}</small>`;
  return faulty.has(fares)
    ? html`<td class="faulty">! ${single}${more}</td>`
    : html`<td>${single}${more}</td>`;
}

function table(summary: string, isOpen: boolean, headings: string[], rows: [string, Html[]][]): Html {
  return html`<details ${isOpen && 'open'}>
    <summary>${summary}</summary>
    <div class="scroll" tabindex="0">
      <table>
        <tr>
          ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
        </tr>
        ${rows.map(
          ([name, cells]) =>
            html`<tr>
              <th scope="row">${name}</th>
              ${cells}
            </tr>`,
        )}
      </table>
    </div>
  </details>`;
}

/** What the app would quote, today and from each coming revision. */
export function drawFares(road: Reference, today: string, faulty: Faulty): Html[] {
  const when = (date: string): string => (date === today ? 'today' : `from ${date}`);
  const places = inRoadOrder(road.interchanges).slice(0, MAX_PRICED_INTERCHANGES);
  const pairTables = datesOfInterest(road.pairRates ?? [], today).flatMap((date, turn) =>
    VEHICLE_CLASSES.map((vehicleClass) =>
      table(
        `By entry and exit: ${CLASS_NAMES[vehicleClass]}, ${when(date)}`,
        turn === 0 && vehicleClass === 'CAR',
        ['From / to', ...places.map(({ name }) => name)],
        fareTable(road, places, vehicleClass, date).map((rates, from) => [
          places[from]!.name,
          rates.map((rate, to) => (from === to ? html`<td></td>` : fareCell(rate, faulty))),
        ]),
      ),
    ),
  );
  const plazaTables = datesOfInterest(road.rates, today).map((date) =>
    table(
      `At each plaza, ${when(date)}`,
      true,
      ['Plaza', ...VEHICLE_CLASSES.map((each) => CLASS_NAMES[each])],
      inRoadOrder(chargingPlazas(road)).map(({ id, name, direction = 'BOTH' }) => [
        direction === 'BOTH' ? name : `${name} (${direction} only)`,
        VEHICLE_CLASSES.map((each) => fareCell(rateInForce(plazaRates(road, id, each), date), faulty)),
      ]),
    ),
  );
  return [...pairTables, ...plazaTables];
}
