import { writeFileSync } from 'node:fs';
import { html, raw } from 'hono/html';
import { dateInIndia } from '../../../src/domain/time';
import type { Html } from '../../standIn/operator/page/html';
import { UserError } from '../../UserError';
import { findRoadFaults } from '../checkRoad';
import { fileFailure } from '../fileFailure';
import type { Road } from '../roadFile';
import { counted, printable } from '../words';
import { drawFares } from './fareTables';
import { drawRoad } from './roadDrawing';

const FINDINGS_SHOWN = 200;
const POSITION_FIELDS = ['lat', 'chainageKm'];

/** For paper too, so it has no night colours. */
const STYLE = `
body { max-width: 1000px; margin: 0 auto; padding: 8px 20px 40px; font: 16px/1.4 system-ui, sans-serif; color: #172033; background: #F5F7FB; }
h1 { margin-bottom: 0; font-size: 26px; } h2 { margin: 0 0 8px; font-size: 18px; }
section { margin-top: 16px; padding: 16px; border: 1px solid #DCE3EF; border-radius: 12px; background: #FFF; overflow-wrap: break-word; }
p, small { color: #5E5E5E; } p, ul { margin: 4px 0; } li { margin: 4px 0; }
.error { color: #8A211D; } .warning { color: #8A560F; }
svg { width: 100%; min-width: 720px; font-size: 13px; } polyline { fill: none; } text { fill: #172033; }
.line { stroke: #3562E5; stroke-width: 3; stroke-linejoin: round; } .leader { stroke: #DCE3EF; } .scale { stroke: #172033; stroke-width: 2; }
.tie { stroke: #D33F3A; stroke-width: 2; stroke-dasharray: 4 3; } .ring { fill: none; stroke: #D33F3A; stroke-width: 2; }
.mark.interchange { fill: #FFF; stroke: #172033; stroke-width: 2; } .plaza { fill: #8A560F; } .mark.amenity { fill: #06412E; }
text.faulty { fill: #8A211D; font-weight: 600; }
summary { padding: 8px 0; cursor: pointer; } .scroll { overflow: auto; } details .scroll { max-height: 85vh; }
table { border-collapse: collapse; font-size: 14px; font-variant-numeric: tabular-nums; }
th, td { padding: 4px 8px; border: 1px solid #DCE3EF; text-align: right; } td { white-space: nowrap; } td small { display: block; }
th { position: sticky; top: 0; background: #EDF1F7; font-weight: 500; } th:first-child { left: 0; top: auto; text-align: left; }
td.faulty { color: #8A211D; background: #FCEAEA; }`;

function roadPage(road: Road, now: number): Html {
  const findings = findRoadFaults(road, now).sort(
    (a, b) => Number(a.level === 'warning') - Number(b.level === 'warning'),
  );
  const misplaced = findings.filter(({ about }) => about && POSITION_FIELDS.includes(about.field));
  const [faulty, faultyPlaces] = [findings, misplaced].map(
    (list) => new Set(list.map(({ about }) => about?.row)),
  );
  const warningCount = findings.filter(({ level }) => level === 'warning').length;
  const name = road.name ?? 'Road check';
  const today = dateInIndia(now);
  const fares = drawFares(road, today, faulty!);
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width" />
      <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
      <title>${name}</title>
      ${raw(`<style>${STYLE}</style>`)}
      <h1>${name}</h1>
      <p>Version ${road.version}, checked on ${today}. ${road.attribution}</p>
      <section>
        <h2>${counted(findings.length - warningCount, 'error')}, ${counted(warningCount, 'warning')}</h2>
        <ul>
          ${findings
            .slice(0, FINDINGS_SHOWN)
            .map(({ level, message }) =>
              level === 'warning'
                ? html`<li><b class="warning">Warning:</b> ${printable(message)}</li>`
                : html`<li><b class="error">Error:</b> ${printable(message)}</li>`,
            )}
        </ul>
      </section>
      <section>
        <h2>The line and the places</h2>
        <p>
          Circles are interchanges, squares plazas, and dots amenities; point at one for its name. A red ring
          marks a doubtful place, and its dashes lead to where its km would put it.
        </p>
        <div class="scroll">${drawRoad(road, faultyPlaces!)}</div>
      </section>
      <section>
        <h2>Fares</h2>
        <p>
          ${fares.length > 0 ? 'Single fares in rupees, with any return and monthly fare under them. A doubtful fare has a “!”.' : 'The road has no fares.'}
        </p>
        ${fares}
      </section>
    </html>`;
}

/** One file, with no script and nothing to fetch. */
export async function writeRoadPage(road: Road, file: string, now = Date.now()): Promise<void> {
  // So that a slip cannot write it over the road file or a sheet.
  if (!/\.html?$/i.test(file))
    throw new UserError(printable(`The page's name must end in .html, and ${file} does not.`));
  const page = String(await roadPage(road, now));
  try {
    writeFileSync(file, page);
  } catch (error) {
    throw fileFailure('write', file, error);
  }
}
