import { zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { quoted } from '../cells/cell';
import { InputError } from '../importLog';
import { MAX_ROWS, tidy, tooManyRows, type GridRow } from '../sheets/table';
import { hasOver } from './contents';
import { unzip } from './unzip';

/** A workbook's XML is four or five times the same sheets as CSV. */
const MAX_UNPACKED_BYTES = 20_000_000;
/** The reader fills in every cell from A1 to the furthest that is used. */
const MAX_CELLS = 700_000;
/** A row costs the reader about as much as this many cells. */
const LEAST_WIDTH = 5;
/** Formatting a whole sheet can leave a million of these. */
const EMPTY_ROW = /<row\b[^<>]{0,500}\/>/g;
const USED_CELL = /\sr=["']([A-Z]*)(\d+)["'][^<>]{0,500}(?<!\/)>/g;

function cellsSpanned(xml: string): { cells: number; corner: string } {
  let [column, row] = ['A', 0];
  for (const [, letters = '', digits] of xml.matchAll(USED_CELL)) {
    if (letters.length > column.length || (letters.length === column.length && letters > column))
      column = letters;
    row = Math.max(row, Number(digits));
  }
  const width = [...column].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { cells: Math.max(width, LEAST_WIDTH) * row, corner: `${column}${row}` };
}

/** The workbook again, without its pictures, once it is known to be safe to read. */
async function vetted(bytes: Buffer): Promise<Uint8Array> {
  const parts = await unzip(bytes, /^xl\/((_rels|worksheets)\/)?[^/]+\.(xml|rels)$/, MAX_UNPACKED_BYTES);
  let spanned = 0;
  for (const [name, part] of parts) {
    if (!part.includes('sheetData')) continue;
    // The reader would give a formula's error as a blank. As text, it is refused by its cell.
    const xml = part.toString('latin1').replace(EMPTY_ROW, '').replaceAll(' t="e"', ' t="str"');
    if (hasOver(MAX_CELLS / LEAST_WIDTH, /<(\w+:)?row\b/g, xml)) throw tooManyRows();
    const { cells, corner } = cellsSpanned(xml);
    spanned += cells;
    if (spanned > MAX_CELLS) {
      throw new InputError(`A sheet reaches cell ${corner}. Delete the rows and columns beyond its table.`);
    }
    parts.set(name, Buffer.from(xml, 'latin1'));
  }
  return zipSync(Object.fromEntries(parts), { level: 0 });
}

function asText(value: unknown): string {
  if (value === null) return '';
  // A date cell has no time zone, and the reader gives it as UTC.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  // A spreadsheet shows 15 digits, which hides the noise in a sum such as 0.1 + 0.2.
  return typeof value === 'number' ? String(Number(value.toPrecision(15))) : tidy(String(value));
}

/** Each sheet that holds anything, with the name on its tab. */
export async function readTabs(bytes: Buffer): Promise<{ tab: string; rows: GridRow[] }[]> {
  const sheets = await readWorkbook(new Blob([(await vetted(bytes)) as Uint8Array<ArrayBuffer>])).catch(
    ({ message }: Error) => {
      throw new InputError(
        `This is not a workbook that can be read: ${quoted(message)}. Open it and save it again.`,
      );
    },
  );
  return sheets.flatMap(({ sheet, data }) => {
    const rows: GridRow[] = [];
    data.forEach((values, index) => {
      const cells = values.map(asText);
      if (cells.some(Boolean)) rows.push({ number: index + 1, cells });
      if (rows.length > MAX_ROWS) throw tooManyRows();
    });
    return rows.length > 0 ? { tab: sheet, rows } : [];
  });
}
