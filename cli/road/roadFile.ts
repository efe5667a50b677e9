import { existsSync, readFileSync, realpathSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { maybe } from '../../contract/fields';
import { MAX_REFERENCE_BYTES } from '../../contract/limits';
import { ReferenceSchema, type Reference } from '../../contract/reference';
import { PACKAGE_ROOT } from '../packageRoot';
import { UserError } from '../UserError';
import { fileFailure } from './fileFailure';
import { hasOver } from './files/contents';
import { megabytes, printable } from './words';

export const DEFAULT_ROAD_PATH = path.join(PACKAGE_ROOT, 'roads/bengaluru-mysuru.json');

/** The road that builds bundle and the demo serves. */
export const chosenRoadPath = (env: NodeJS.ProcessEnv): string => env.EXPRESSWAY_ROAD || DEFAULT_ROAD_PATH;

/**
 * The layout of the file. A file that names none is format 1. Format 2 adds pair fares, which a release that knows only
 * format 1 would drop, and then quote ₹0. `version` counts changes to the data.
 */
const NEWEST_FORMAT = 2;
/** A road of the app's largest size, with room for indenting and for fields of the operator's own. */
const MAX_ROAD_FILE_BYTES = 2 * MAX_REFERENCE_BYTES;
const MAX_ROAD_ROWS = 300_000;

const FormatSchema = v.object({ format: v.nullish(v.pipe(v.number(), v.integer()), 1) });

export const RoadSchema = v.object({
  ...ReferenceSchema.entries,
  /** The operator's word that a driver pays at every plaza. The app does not read it. */
  plazaFaresAddUp: maybe(v.boolean()),
});
export type Road = v.InferOutput<typeof RoadSchema>;

const refusal = (message: string): UserError => new UserError(printable(message).replace(/\s+/g, ' '));

function readJson(file: string): unknown {
  try {
    const { size } = statSync(file);
    if (size > MAX_ROAD_FILE_BYTES)
      throw refusal(
        `${file} is ${megabytes(size)}, over the limit of ${megabytes(MAX_ROAD_FILE_BYTES)} for a road file.`,
      );
    const text = new TextDecoder().decode(readFileSync(file));
    if (hasOver(MAX_ROAD_ROWS, /[[{]/g, text)) throw refusal(`${file} has more rows than a road can hold.`);
    return JSON.parse(text);
  } catch (error) {
    if (error instanceof UserError) throw error;
    throw error instanceof SyntaxError
      ? refusal(`${file} is not JSON: ${error.message}`)
      : fileFailure('read', file, error);
  }
}

function parseOrExplain<S extends v.GenericSchema>(schema: S, json: unknown, file: string): v.InferOutput<S> {
  const parsed = v.safeParse(schema, json, { abortEarly: true });
  if (parsed.success) return parsed.output;
  const [first] = parsed.issues;
  const where = v.getDotPath(first) ?? 'the whole file';
  const fault =
    first.input === undefined ? `${where} is missing` : `${where}: ${first.message.slice(0, 200)}`;
  throw refusal(`${file} is not a road file: ${fault}`);
}

function readChecked(file: string): { stored: unknown; road: Road } {
  const stored = readJson(file);
  const { format } = parseOrExplain(FormatSchema, stored, file);
  if (format > NEWEST_FORMAT) {
    throw refusal(
      `${file} is in road format ${format}, and this release knows format ${NEWEST_FORMAT}. Use a newer release; the file is untouched.`,
    );
  }
  return { stored, road: parseOrExplain(RoadSchema, stored, file) };
}

/** The road as the app sees it. */
export const readRoadFile = (file: string): Road => readChecked(file).road;

/** The road exactly as stored, with its nulls and any fields of the operator's own, for writing back. */
export const readStoredRoad = (file: string): Road => readChecked(file).stored as Road;

/** The lists come last, one row a line, so that a changed fare is a one-line diff. */
function formatRoad(road: Reference): string {
  // The oldest format that holds the road, so that older releases go on reading what they can.
  const format = road.pairRates?.length ? NEWEST_FORMAT : 1;
  const fields = Object.entries(Object.assign({ format }, road, { format }))
    .filter(([, value]) => value !== undefined)
    .sort(([, a], [, b]) => Number(Array.isArray(a)) - Number(Array.isArray(b)))
    .map(([name, value]) => {
      const text =
        Array.isArray(value) && value.length > 0
          ? `[\n${value.map((row) => `    ${JSON.stringify(row)}`).join(',\n')}\n  ]`
          : JSON.stringify(value);
      return `  ${JSON.stringify(name)}: ${text}`;
    });
  return `{\n${fields.join(',\n')}\n}\n`;
}

/** Writes beside the file and renames, so that a reader finds the old road or the new, never a part. */
export function writeRoadFile(file: string, road: Reference): void {
  // A rename would replace a link and reset the permissions, so both are carried over.
  const existing = existsSync(file) ? realpathSync(file) : undefined;
  const target = existing ?? file;
  const draft = `${target}.${process.pid}.tmp`;
  try {
    writeFileSync(draft, formatRoad(road), { flush: true, mode: existing && statSync(existing).mode });
    renameSync(draft, target);
  } catch (error) {
    if (existsSync(draft)) rmSync(draft);
    throw fileFailure('write', file, error);
  }
}
