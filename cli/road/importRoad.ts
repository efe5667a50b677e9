import { existsSync } from 'node:fs';
import * as v from 'valibot';
import { findRoadFaults } from './checkRoad';
import { readInputs } from './files/readInputs';
import { createImportLog, describeNotes, ROAD_DETAILS, type ImportLog } from './importLog';
import { applyInputs } from './merge/applyInputs';
import { readStoredRoad, RoadSchema, writeRoadFile, type Road } from './roadFile';
import type { FareOptions } from './sheets/title';

export interface ImportOptions extends FareOptions {
  dryRun?: boolean;
  plazaFaresAddUp?: boolean;
  now?: number;
}

export interface ImportResult {
  /** With any error nothing is written, and there are no changes or warnings to read past. */
  errors: string[];
  warnings: string[];
  changes: string[];
  /** The road's version afterwards, or what it would be after a dry run. */
  version: number;
}

const LISTS = ['interchanges', 'plazas', 'rates', 'pairRates', 'segments', 'amenities', 'contacts'] as const;

const emptyRoad = (): Road => ({
  version: 0,
  interchanges: [],
  plazas: [],
  rates: [],
  segments: [],
  amenities: [],
  contacts: [],
});

/** Runs the road check, and pins each finding on the cell that it came from, or else on the road file. */
function logRoadFaults(draft: Road, roadFile: string, log: ImportLog, now: number): void {
  if (draft.interchanges.length < 2) {
    const message =
      'A road needs at least two interchanges. Import an interchanges sheet that lists them all.';
    log.errors.push({ source: { file: roadFile }, message });
    return;
  }
  const road = v.parse(RoadSchema, draft);
  const draftRowOf = new Map<object | undefined, object | undefined>([
    [road, ROAD_DETAILS],
    [road.line, draft.line],
  ]);
  for (const list of LISTS) road[list]?.forEach((row, index) => draftRowOf.set(row, draft[list]![index]));

  for (const { level, message, about } of findRoadFaults(road, now)) {
    const source = (about && log.origins.get(draftRowOf.get(about.row)!)?.(about.field)) ?? {
      file: roadFile,
    };
    (level === 'warning' || level === 'unfinished' ? log.warnings : log.errors).push({ source, message });
  }
}

/** Lays sheets and a line over a road file, new or existing. It writes only when something changes and nothing is wrong. */
export async function importRoad(
  roadFile: string,
  files: string[],
  { dryRun, plazaFaresAddUp, now = Date.now(), ...fareOptions }: ImportOptions = {},
): Promise<ImportResult> {
  const stored = existsSync(roadFile) ? readStoredRoad(roadFile) : emptyRoad();
  const log = createImportLog();
  let draft: Road = applyInputs(stored, await readInputs([...new Set(files)], fareOptions, log), log);
  if (plazaFaresAddUp && !draft.plazaFaresAddUp) {
    draft = { ...draft, plazaFaresAddUp };
    log.changes.push('Confirmed that a driver pays at every plaza');
  }
  if (log.errors.length === 0) logRoadFaults(draft, roadFile, log, now);
  if (log.errors.length > 0) {
    return { errors: describeNotes(log.errors, files), warnings: [], changes: [], version: stored.version };
  }

  const isChanged = log.changes.length > 0;
  const version = stored.version + (isChanged ? 1 : 0);
  if (isChanged && !dryRun) writeRoadFile(roadFile, { ...draft, version });
  return { errors: [], warnings: describeNotes(log.warnings, files), changes: log.changes, version };
}
