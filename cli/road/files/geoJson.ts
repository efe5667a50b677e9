import * as v from 'valibot';
import type { LatLng } from '../../../contract/fields';
import { isSwapped } from '../../../src/domain/road/trustedPlaces';
import { InputError } from '../importLog';
import { MAX_POINTS, tooManyPoints, type Piece } from '../line/piece';
import { hasOver } from './contents';

const Positions = v.array(v.pipe(v.array(v.number()), v.minLength(2)));

const ShapeSchema = v.variant('type', [
  v.object({ type: v.literal('LineString'), coordinates: Positions }),
  v.object({ type: v.literal('MultiLineString'), coordinates: v.array(Positions) }),
  // Pins and areas drawn beside the line.
  v.object({ type: v.picklist(['Point', 'MultiPoint', 'Polygon', 'MultiPolygon']) }),
]);
const GeometrySchema = v.variant('type', [
  ShapeSchema,
  v.object({ type: v.literal('GeometryCollection'), geometries: v.array(ShapeSchema) }),
]);
const FeatureSchema = v.variant('type', [
  GeometrySchema,
  v.object({ type: v.literal('Feature'), geometry: v.nullable(GeometrySchema) }),
]);
const GeoJsonSchema = v.variant('type', [
  FeatureSchema,
  v.object({ type: v.literal('FeatureCollection'), features: v.array(FeatureSchema) }),
]);

function linesIn(json: v.InferOutput<typeof GeoJsonSchema> | null): number[][][] {
  switch (json?.type) {
    case 'FeatureCollection':
      return json.features.flatMap(linesIn);
    case 'GeometryCollection':
      return json.geometries.flatMap(linesIn);
    case 'Feature':
      return linesIn(json.geometry);
    case 'MultiLineString':
      return json.coordinates;
    case 'LineString':
      return [json.coordinates];
    default:
      return [];
  }
}

function toPoint([lng = NaN, lat = NaN]: number[]): LatLng {
  if (isSwapped({ lat, lng })) {
    throw new InputError(
      `[${lng}, ${lat}] has longitude and latitude swapped. GeoJSON and KML put longitude first.`,
    );
  }
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
  throw new InputError(
    `[${lng}, ${lat}] is not a longitude and latitude. Save the line in WGS 84 (EPSG:4326).`,
  );
}

const notALine = (): InputError =>
  new InputError('This is not GeoJSON with a LineString of two or more [longitude, latitude] numbers.');

/** Every line in a GeoJSON object, in its order. */
export function piecesIn(json: unknown): Piece[] {
  const parsed = v.safeParse(GeoJsonSchema, json, { abortEarly: true });
  if (!parsed.success) throw notALine();
  return linesIn(parsed.output)
    .filter((positions) => positions.length >= 2)
    .map((positions) => positions.map(toPoint));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError(`This is not JSON: ${(error as SyntaxError).message.replace(/\s+/g, ' ')}.`);
  }
}

export function parseGeoJson(text: string): Piece[] {
  if (hasOver(MAX_POINTS, /[[{]/g, text)) throw tooManyPoints();
  const pieces = piecesIn(parseJson(text));
  if (pieces.length === 0) throw notALine();
  return pieces;
}

export function formatLine(line: LatLng[], attribution: string | undefined): string {
  const geometry = { type: 'LineString', coordinates: line.map(({ lat, lng }) => [lng, lat]) };
  return `${JSON.stringify({ type: 'Feature', properties: { attribution }, geometry })}\n`;
}
