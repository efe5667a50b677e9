import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Reference } from '../../contract/reference';
import { fileFailure } from './fileFailure';
import { formatLine } from './lineFile';
import { createPlazaLookup } from './plazaLookup';
import { formatGrid } from './sheets/csv';
import { fieldOf } from './sheets/fields';
import { SHEET_KINDS, type SheetKind } from './sheets/kinds';
import { CLASS_NAMES } from './words';

/** Rates as a tariff shows them: the class in words, and the plaza by name wherever that leads back to it. */
function readableRates({ plazas, rates }: Reference): object[] {
  const plazasCalled = createPlazaLookup(plazas);
  const names = new Map(
    plazas.map((plaza) => {
      const [first, second] = plazasCalled(plaza.name);
      return [plaza.id, first === plaza && !second ? plaza.name : plaza.id];
    }),
  );
  return rates.map((rate) => ({
    ...rate,
    plazaId: names.get(rate.plazaId) ?? rate.plazaId,
    vehicleClass: CLASS_NAMES[rate.vehicleClass],
  }));
}

function formatSheet(road: Reference, { name, columns }: SheetKind): string {
  const rows = name === 'road' ? [road] : name === 'rates' ? readableRates(road) : road[name];
  return formatGrid([
    columns.map(({ headings }) => headings[0]),
    ...rows.map((row) => columns.map(({ field }) => fieldOf(row, field))),
  ]);
}

/** Writes every sheet, and the line if there is one, into a folder. Returns the files' paths. */
export function exportRoad(road: Reference, folder: string): string[] {
  const files = new Map(
    SHEET_KINDS.map((kind) => [path.join(folder, `${kind.name}.csv`), formatSheet(road, kind)]),
  );
  if (road.line && road.line.length >= 2) {
    files.set(path.join(folder, 'line.geojson'), formatLine(road.line, road.attribution));
  }
  try {
    mkdirSync(folder, { recursive: true });
    for (const [file, text] of files) writeFileSync(file, text);
  } catch (error) {
    throw fileFailure('write', (error as NodeJS.ErrnoException).path ?? folder, error);
  }
  return [...files.keys()];
}
