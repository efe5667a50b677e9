import CheapRuler from 'cheap-ruler';
import { html } from 'hono/html';
import type { LatLng } from '../../../contract/fields';
import type { Reference } from '../../../contract/reference';
import { createRoadLine } from '../../../src/domain/road/roadLine';
import type { Html } from '../../standIn/operator/page/html';

interface Pixel {
  x: number;
  y: number;
}

interface Mark extends Pixel {
  place: LatLng & { name: string; chainageKm: number };
  kind: 'interchange' | 'plaza' | 'amenity';
  isFaulty: boolean;
}

const WIDTH = 960;
const MAX_HEIGHT = 860;
/** Names stand in a column at the right, where they cannot cover the road or each other. */
const NAMES_WIDTH = 330;
const MARGIN = 36;
const LINE_HEIGHT = 19;
const LONGEST_NAME = 32;
const SCALES_KM = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];

const within = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));
const tenths = ({ x, y }: Pixel): string => `${x.toFixed(1)},${y.toFixed(1)}`;

/** North up, around the points. A place beyond them is held at the edge. */
function frameAround(points: readonly LatLng[], leastHeight: number) {
  const range = (key: keyof LatLng): [number, number] =>
    points.reduce(
      ([low, high], point) => [Math.min(low, point[key]), Math.max(high, point[key])],
      [Infinity, -Infinity],
    );
  const [[south, north], [west, east]] = [range('lat'), range('lng')];
  const { kx, ky } = new CheapRuler((south + north) / 2, 'kilometers');
  const [acrossKm, downKm] = [Math.max(1, (east - west) * kx), Math.max(1, (north - south) * ky)];
  const width = WIDTH - NAMES_WIDTH;
  const perKm = Math.min(
    (width - 2 * MARGIN) / acrossKm,
    (Math.max(MAX_HEIGHT, leastHeight) - 2 * MARGIN) / downKm,
  );
  const height = Math.round(Math.max(leastHeight, downKm * perKm + 3 * MARGIN));
  const pixelOf = ({ lat, lng }: LatLng): Pixel => ({
    x: within(width / 2 + (lng - (west + east) / 2) * kx * perKm, 8, width - 8),
    y: within(height / 2 - (lat - (south + north) / 2) * ky * perKm, 8, height - 8),
  });
  return { height, perKm, pixelOf };
}

/** Each name as near its mark's height as those above and below it allow. */
function nameHeights(marks: Mark[], height: number): number[] {
  const heights: number[] = [];
  for (const { y } of marks) heights.push(Math.max(y, (heights.at(-1) ?? 0) + LINE_HEIGHT));
  return heights.map((y, index) => Math.min(y, height - (marks.length - index) * LINE_HEIGHT));
}

function drawName({ x, y, place, kind, isFaulty }: Mark, nameY: number): Html {
  const left = WIDTH - NAMES_WIDTH + 12;
  const letters = [...place.name];
  const name = letters.length > LONGEST_NAME ? `${letters.slice(0, LONGEST_NAME).join('')}…` : place.name;
  return html`<polyline class="leader" points="${tenths({ x, y })} ${tenths({ x: left - 6, y: nameY })}" />
    <text class="${kind} ${isFaulty && 'faulty'}" x="${left}" y="${(nameY + 4).toFixed(1)}"
      >${name}${kind === 'plaza' && ' (plaza)'}, km ${place.chainageKm}</text
    >`;
}

function drawMark({ x, y, place, kind, isFaulty }: Mark): Html {
  const title = html`<title>${place.name}, km ${place.chainageKm}: ${place.lat}, ${place.lng}</title>`;
  const shape =
    kind === 'plaza'
      ? html`<rect x="-4" y="-4" width="8" height="8" />`
      : html`<circle r="${kind === 'amenity' ? 3 : 7}" />`;
  return html`<g class="mark ${kind} ${isFaulty && 'faulty'}" transform="translate(${tenths({ x, y })})"
    >${title}${isFaulty && html`<circle class="ring" r="13" />`}${shape}</g
  >`;
}

/** The line and every place. A faulty place is ringed, and tied to where its km would put it. */
export function drawRoad(road: Reference, faulty: Set<object | undefined>): Html {
  const used = createRoadLine(road);
  const points = road.line && road.line.length >= 2 ? road.line : used.points;
  const places = [
    ...road.amenities.map((place) => ({ place, kind: 'amenity' as const })),
    ...road.interchanges.map((place) => ({ place, kind: 'interchange' as const })),
    ...road.plazas.map((place) => ({ place, kind: 'plaza' as const })),
  ].map((each) => ({ ...each, isFaulty: faulty.has(each.place) }));
  const isNamed = ({ kind, isFaulty }: Pick<Mark, 'kind' | 'isFaulty'>): boolean =>
    kind !== 'amenity' || isFaulty;
  const { height, perKm, pixelOf } = frameAround(
    [...points, ...used.points],
    places.filter(isNamed).length * LINE_HEIGHT + 2 * MARGIN,
  );

  const marks = places.map((each) => ({ ...each, ...pixelOf(each.place) }));
  const named = marks.filter(isNamed).sort((a, b) => a.y - b.y);
  const heights = nameHeights(named, height);
  const ties = marks
    .filter(({ isFaulty }) => isFaulty)
    .map(
      (mark) =>
        html`<polyline
          class="tie"
          points="${tenths(mark)} ${tenths(pixelOf(used.pointAt(mark.place.chainageKm * 1000)))}"
        />`,
    );
  const scaleKm = SCALES_KM.find((km) => km * perKm >= 50) ?? 1000;

  return html`<svg
    viewBox="0 0 ${WIDTH} ${height}"
    role="img"
    aria-label="The road's line and places, with north at the top"
  >
    ${named.map((mark, index) => drawName(mark, heights[index]!))}
    <polyline class="line" points="${points.map((point) => tenths(pixelOf(point))).join(' ')}" />
    ${ties} ${marks.map(drawMark)}
    <polyline class="scale" points="16,30 ${tenths({ x: 16 + scaleKm * perKm, y: 30 })}" />
    <text x="16" y="22">${scaleKm} km</text>
  </svg>`;
}
