// What the workbook reader does not do: bound its own work, and say what is hidden, merged or not worked out.
import { InputError } from '../importLog';
import { tooManyRows } from '../sheets/table';
import { hasOver } from './contents';
import { unzip } from './unzip';

/** Columns and rows count from 1. */
export interface Range {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface TabLayout {
  isHidden: boolean;
  merged: Range[];
  /** A cell whose formula has no result yet, as a program that writes workbooks leaves it. */
  unworkedCell?: string;
}

/** A workbook's XML is four or five times the same sheets as CSV. */
const MAX_UNPACKED_BYTES = 20_000_000;
/** The reader fills in every cell from A1 to the furthest that is used. */
export const MAX_CELLS = 700_000;
/** A row costs the reader about as much as this many cells. */
const LEAST_WIDTH = 5;
const MAX_TABS = 200;
const BOOK = 'xl/workbook.xml';
const LINKS = 'xl/_rels/workbook.xml.rels';
/** Formatting a whole sheet can leave a million of these. */
const EMPTY_ROW = /<row\b[^<>]{0,500}\/>/g;
const USED_CELL = /\sr=["']([A-Z]*)(\d+)["'][^<>]{0,500}(?<!\/)>/g;
const MERGED = /mergeCell ref=["']([A-Z]+)(\d+):([A-Z]+)(\d+)/g;
const FORMULA_WITHOUT_RESULT = /<c( [^<>]*)><f\b[^<>]*(?:\/>|>[^<]*<\/f>)(?:<v ?\/>|<v>(0?)<\/v>)?<\/c>/g;

const attribute = (tag: string, name: string): string | undefined =>
  new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag)?.[1];

const columnNumber = (letters = ''): number =>
  [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);

function cellsSpanned(xml: string): { cells: number; corner: string } {
  let [column, row] = ['A', 0];
  for (const [, letters = '', digits] of xml.matchAll(USED_CELL)) {
    if (letters.length > column.length || (letters.length === column.length && letters > column))
      column = letters;
    row = Math.max(row, Number(digits));
  }
  return { cells: Math.max(columnNumber(column), LEAST_WIDTH) * row, corner: `${column}${row}` };
}

const mergedIn = (xml: string): Range[] =>
  Array.from(xml.matchAll(MERGED), ([, left, top, right, bottom]) => ({
    left: columnNumber(left),
    top: Number(top),
    right: columnNumber(right),
    bottom: Number(bottom),
  }));

/** A formula that gives empty text has its result. A 0 is none, in a workbook that asks to be worked out on opening. */
function unworkedCellIn(xml: string, isZeroAResult: boolean): string | undefined {
  for (const [, cell = '', zero] of xml.matchAll(FORMULA_WITHOUT_RESULT)) {
    if (zero ? !isZeroAResult : attribute(cell, 't') !== 'str') return attribute(cell, 'r');
  }
  return undefined;
}

/** The workbook without its pictures, once it is known to be safe to read; and the layout of each tab, in order. */
export async function unpackWorkbook(
  bytes: Buffer,
): Promise<{ parts: Map<string, Buffer>; layouts: TabLayout[] }> {
  const parts = await unzip(bytes, /^xl\/((_rels|worksheets)\/)?[^/]+\.(xml|rels)$/, MAX_UNPACKED_BYTES);
  const textOf = (name: string): string => parts.get(name)?.toString('latin1') ?? '';
  const write = (name: string, xml: string): unknown =>
    parts.has(name) && parts.set(name, Buffer.from(xml, 'latin1'));

  // The reader knows only "1" here, and would put LibreOffice's dates four years early.
  const book = textOf(BOOK).replace(/(?<=date1904=["'])true/, '1');
  write(BOOK, book);
  const isZeroAResult = !/fullCalcOnLoad=["'](1|true)/.test(book);
  const paths = new Map(
    (textOf(LINKS).match(/Relationship\s[^<>]*/g) ?? []).map((link) => [
      attribute(link, 'Id'),
      attribute(link, 'Target')?.replace(/^(\/xl\/)?/, 'xl/'),
    ]),
  );
  const tabs = book.match(/<(\w+:)?sheet\s[^<]*/g) ?? [];
  if (tabs.length > MAX_TABS) throw new InputError(`The workbook has over ${MAX_TABS} sheets.`);

  let spanned = 0;
  const layouts = tabs.map((tab): TabLayout => {
    const path = paths.get(attribute(tab, 'id')) ?? '';
    // The reader would give a formula's error as a blank. As text, it is refused by its cell.
    const xml = textOf(path).replace(EMPTY_ROW, '').replaceAll(' t="e"', ' t="str"');
    if (hasOver(MAX_CELLS / LEAST_WIDTH, /<(\w+:)?row\b/g, xml)) throw tooManyRows();
    const { cells, corner } = cellsSpanned(xml);
    spanned += cells;
    if (spanned > MAX_CELLS) {
      throw new InputError(`A sheet reaches cell ${corner}. Delete the rows and columns beyond its table.`);
    }
    write(path, xml);
    return {
      isHidden: /hidden/i.test(attribute(tab, 'state') ?? ''),
      merged: mergedIn(xml),
      unworkedCell: unworkedCellIn(xml, isZeroAResult),
    };
  });
  return { parts, layouts };
}
