import { quoted, spelling } from '../cells/cell';
import { readRupees } from '../cells/numbers';
import { InputError, type ImportLog, type Source } from '../importLog';
import { cellReader, sheetLimits, type SheetRow } from './readRow';
import { HEADER_WITHIN_ROWS, isBlank, MOST_HEADINGS, type GridRow, type Table } from './table';
import { classFor, dateFor, fareFor, type FareOptions } from './title';

export interface FoundGrid {
  table: Table;
  header: GridRow;
  /** The column that the entries run down. A serial number or a km may come before it. */
  entries: number;
}

const ENTRIES_WITHIN_COLUMNS = 3;
const NOT_AN_EXIT = /^(remarks?|notes?|comments?|km|chainage(km)?|s[lr]?no)$/;
const CORNER = /from|entry|origin/i;
const EXITS_FIRST = /^(to|exit|destination)\b/i;
/** Two ramps can make a trip dearer one way, but not most trips by this much. */
const FAR_DEARER = 1.2;
const FEWEST_TO_JUDGE = 3;

/** A grid has no headings to know it by. Its mark is that the names along a row come again down a column. */
export function findGrid(tables: Table[]): FoundGrid | undefined {
  for (const table of tables) {
    const top = table.top.slice(0, 2 * HEADER_WITHIN_ROWS);
    const firstCells = top.map(({ cells }) => cells.slice(0, ENTRIES_WITHIN_COLUMNS).map(spelling));
    for (const [index, header] of top.slice(0, HEADER_WITHIN_ROWS).entries()) {
      for (let entries = 0; entries < ENTRIES_WITHIN_COLUMNS; entries++) {
        const exits = new Set(
          header.cells
            .slice(entries + 1, MOST_HEADINGS)
            .filter((cell) => /\p{L}/u.test(cell))
            .map(spelling),
        );
        const again = new Set(
          firstCells
            .slice(index + 1)
            .map((names) => names[entries] ?? '')
            .filter((name) => exits.has(name)),
        );
        if (exits.size > 1 && again.size >= (CORNER.test(header.cells[entries]!) ? 1 : 2))
          return { table, header, entries };
      }
    }
  }
  return undefined;
}

interface Block {
  /** The lines between the last grid and this one. */
  above: string[];
  header: GridRow;
  rows: GridRow[];
}

/** A sheet may hold a grid for each class, one under another, each with its title and the same header. */
function blocksOf({ table, header, entries }: FoundGrid): { blocks: Block[]; below: GridRow[] } {
  const exitsOf = ({ cells }: GridRow): string => spelling(cells.slice(entries + 1, MOST_HEADINGS).join(''));
  const names = new Set(header.cells.map(spelling));
  const blocks: Block[] = [];
  let loose: GridRow[] = [];
  for (const row of table.rows(header.cells.length)) {
    const block = blocks.at(-1);
    if (exitsOf(row) === exitsOf(header)) {
      blocks.push({ above: loose.map(({ cells }) => cells.join(' ')).reverse(), header: row, rows: [] });
      loose = [];
    } else if (block && (row.cells.filter(Boolean).length > 1 || names.has(spelling(row.cells.join(''))))) {
      block.rows.push(...loose.splice(0), row);
    } else {
      loose.push(row);
    }
  }
  return { blocks, below: loose };
}

/** Given each figure that is there both ways, with that of the way back. */
function refuseUnlikeHalves(bothWays: [number, number][], corner: string, row: number): void {
  const farApart = bothWays.filter((ways) => Math.max(...ways) > Math.min(...ways) * FAR_DEARER);
  if (farApart.length >= FEWEST_TO_JUDGE && farApart.length > bothWays.length / 2) {
    throw new InputError(
      'The two triangles differ so much that one may hold distances, return fares or another class. ' +
        'Give each kind of fare its own grid, or if the two ways do differ so, a list by Entry and Exit.',
      row,
    );
  }
  if (EXITS_FIRST.test(corner) && bothWays.some(([out, back]) => out !== back)) {
    throw new InputError(
      `The fares differ by direction, and ${quoted(corner)} may mean that the exits run down the first column. ` +
        'Put the entries there, under "From / To".',
      row,
    );
  }
}

/** A pair fare for each filled cell of a grid, whole or one triangle. */
export function readFareGrid(
  source: Source,
  grid: FoundGrid,
  options: FareOptions,
  log: ImportLog,
): SheetRow[] {
  const { blocks, below } = blocksOf(grid);
  const tab = source.tab ? [source.tab] : [];
  const readFare = cellReader({ read: readRupees, optional: false }, log);
  const checkLimits = sheetLimits(log);
  const refuse = (at: Source, message: string): void => void log.errors.push({ source: at, message });
  if (below[0])
    refuse(
      { ...source, row: below[0].number },
      'This is under the grid, and no part of it. Delete it if it is a note.',
    );

  return blocks.flatMap(({ above, header, rows }) => {
    const title = { lines: [header.cells[grid.entries]!, ...above, ...tab], row: header.number };
    const vehicleClass = classFor(title, options);
    const fare = fareFor(title);
    // The date is often given once, at the top of the sheet.
    const effectiveFrom = dateFor({ ...title, lines: [...title.lines, ...blocks[0]!.above] }, options);
    const others = header.cells.map((heading) => NOT_AN_EXIT.test(spelling(heading)));
    const isExit = (index: number): boolean => index > grid.entries && !others[index];
    const fares = new Map<string, { amount: number; at: Source }>();

    const bothWays: [number, number][] = [];

    const read = rows.flatMap(({ number, cells }) => {
      checkLimits(number, cells.filter(Boolean).length);
      const entry = cells[grid.entries] ?? '';
      return cells.flatMap((text, index): SheetRow | [] => {
        const exit = header.cells[index] ?? '';
        if (!isExit(index) || isBlank(text)) return [];
        // A mark or a 0 on the diagonal is passed over. A figure there may mean that the row has slipped.
        if (exit && spelling(exit) === spelling(entry) && !/[1-9]/.test(text)) return [];
        const at = { ...source, row: number, column: exit };
        if (!entry || !exit) refuse(at, `A figure has no ${entry ? 'exit above' : 'entry beside'} it.`);
        const amount = entry && exit ? readFare(text, () => at)?.value : undefined;
        if (typeof amount !== 'number') return [];

        const back = fares.get(`${exit}\n${entry}`);
        fares.set(`${entry}\n${exit}`, { amount, at });
        if (back) bothWays.push([amount, back.amount]);
        if (back && (back.amount === 0) !== (amount === 0)) {
          refuse(
            amount === 0 ? at : back.at,
            'This is 0, and the way back is not. Leave it blank if one fare serves both ways.',
          );
        }
        const sources: Record<string, Source> = {
          entryId: { ...at, column: undefined },
          exitId: { ...at, row: header.number },
        };
        return {
          values: { entryId: entry, exitId: exit, vehicleClass, effectiveFrom, [fare]: amount },
          sourceOf: (field) => sources[field] ?? at,
        };
      });
    });
    refuseUnlikeHalves(bothWays, header.cells[grid.entries]!, header.number);
    return read;
  });
}
