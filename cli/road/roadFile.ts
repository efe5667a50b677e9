import { existsSync, readFileSync, realpathSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { ReferenceSchema, type Reference } from '../../contract/reference';
import { PACKAGE_ROOT } from '../packageRoot';
import { UserError } from '../UserError';
import { fileFailure } from './fileFailure';

export const DEFAULT_ROAD_PATH = path.join(PACKAGE_ROOT, 'roads/bengaluru-mysuru.json');

/** The road that builds bundle and the demo serves. */
export const chosenRoadPath = (env: NodeJS.ProcessEnv): string => env.EXPRESSWAY_ROAD || DEFAULT_ROAD_PATH;

/** The layout of the file. A file that names none is format 1. `version` counts changes to the data. */
export const ROAD_FORMAT = 1;

const FormatSchema = v.looseObject({ format: v.nullish(v.pipe(v.number(), v.integer()), 1) });

function readJson(file: string): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(readFileSync(file)));
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw fileFailure('read', file, error);
    throw new UserError(`${file} is not JSON: ${error.message.replace(/\s+/g, ' ')}`);
  }
}

function parseOrExplain<S extends v.GenericSchema>(schema: S, json: unknown, file: string): v.InferOutput<S> {
  const parsed = v.safeParse(schema, json);
  if (parsed.success) return parsed.output;
  const [first, ...others] = parsed.issues;
  const where = v.getDotPath(first) ?? 'the whole file';
  const fault = first.input === undefined ? `${where} is missing` : `${where}: ${first.message}`;
  const more = others.length > 0 ? ` (and ${others.length} more)` : '';
  throw new UserError(`${file} is not a road file: ${fault.replace(/\s+/g, ' ')}${more}`);
}

function readChecked(file: string): { stored: unknown; road: Reference } {
  const stored = readJson(file);
  const { format } = parseOrExplain(FormatSchema, stored, file);
  if (format > ROAD_FORMAT) {
    throw new UserError(
      `${file} is in road format ${format}, and this release knows format ${ROAD_FORMAT}. Use a newer release; the file is untouched.`,
    );
  }
  return { stored, road: parseOrExplain(ReferenceSchema, stored, file) };
}

/** The road as the app sees it. */
export const readRoadFile = (file: string): Reference => readChecked(file).road;

/** The road exactly as stored, with its nulls and any fields of the operator's own, for writing back. */
export const readStoredRoad = (file: string): Reference => readChecked(file).stored as Reference;

/** The lists come last, one row a line, so that a changed fare is a one-line diff. */
export function formatRoad(road: Reference): string {
  const fields = Object.entries(road)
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
