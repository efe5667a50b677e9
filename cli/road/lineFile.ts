import * as v from 'valibot';
import { LatLngSchema, type LatLng } from '../../contract/fields';
import { metresBetween } from '../../src/domain/road/polyline';
import { InputError } from './importLog';

/** Pieces whose ends are this close are one line. */
const JOIN_M = 50;

const Positions = v.pipe(v.array(v.array(v.number())), v.minLength(2));

// Each of these gives the pieces of line that it holds.
const GeometrySchema = v.union([
  v.pipe(
    v.object({ type: v.literal('LineString'), coordinates: Positions }),
    v.transform(({ coordinates }) => [coordinates]),
  ),
  v.pipe(
    v.object({ type: v.literal('MultiLineString'), coordinates: v.array(Positions) }),
    v.transform(({ coordinates }) => coordinates),
  ),
  // Markers and areas drawn beside the line.
  v.pipe(
    v.object({ type: v.picklist(['Point', 'MultiPoint', 'Polygon', 'MultiPolygon']) }),
    v.transform((): number[][][] => []),
  ),
]);
const FeatureSchema = v.pipe(
  v.object({ type: v.literal('Feature'), geometry: v.nullable(GeometrySchema) }),
  v.transform(({ geometry }) => geometry ?? []),
);
const CollectionSchema = v.pipe(
  v.object({
    type: v.literal('FeatureCollection'),
    features: v.array(v.union([FeatureSchema, GeometrySchema])),
  }),
  v.transform(({ features }) => features.flat()),
);
const GeoJsonSchema = v.union([GeometrySchema, FeatureSchema, CollectionSchema]);

function toPoint([lng, lat]: number[]): LatLng {
  const point = { lat, lng };
  if (v.is(LatLngSchema, point)) return point;
  throw new InputError(
    `[${lng}, ${lat}] is not a longitude and latitude. Save the line in WGS 84 (EPSG:4326).`,
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError(`This is not JSON: ${(error as SyntaxError).message.replace(/\s+/g, ' ')}`);
  }
}

/** The one line in a GeoJSON file. It may come in pieces, each starting where the last one ends. */
export function parseLine(text: string): LatLng[] {
  const parsed = v.safeParse(GeoJsonSchema, parseJson(text));
  if (!parsed.success || parsed.output.length === 0) {
    throw new InputError(
      'This is not GeoJSON with a LineString of two or more [longitude, latitude] numbers.',
    );
  }
  const pieces = parsed.output.map((positions) => positions.map(toPoint));
  return pieces.flatMap((piece, index) => {
    if (index === 0) return piece;
    const gapM = metresBetween(pieces[index - 1]!.at(-1)!, piece[0]!);
    if (gapM <= JOIN_M) return gapM === 0 ? piece.slice(1) : piece;
    throw new InputError(
      `Line ${index + 1} of ${pieces.length} starts ${Math.round(gapM)} m from the end of line ${index}. Keep one carriageway, and merge it into one line.`,
    );
  });
}

export function formatLine(line: LatLng[], attribution: string | undefined): string {
  const geometry = { type: 'LineString', coordinates: line.map(({ lat, lng }) => [lng, lat]) };
  return `${JSON.stringify({ type: 'Feature', properties: { attribution }, geometry })}\n`;
}
