import { zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { quoted } from '../cells/cell';
import { dateCellText } from '../cells/dates';
import { InputError } from '../importLog';
import { MAX_ROWS, tidy, tooManyRows, type GridRow } from '../sheets/table';
import { MAX_CELLS, unpackWorkbook, type Range } from './workbookParts';

export interface Tab {
  tab: string;
  isHidden: boolean;
  rows: GridRow[];
}

function asText(value: unknown): string {
  if (value === null) return '';
  if (value instanceof Date) return dateCellText(value);
  // A spreadsheet shows 15 digits, which hides the noise in a sum such as 0.1 + 0.2.
  return typeof value === 'number' ? String(Number(value.toPrecision(15))) : tidy(String(value));
}

/** A merged cell speaks for each row beside it. A figure speaks for each column too, which a title or a heading does not. */
function fillMerged(data: unknown[][], merged: Range[]): void {
  const isInUse = data.map((values) => values.some((value) => value !== null));
  let filled = 0;
  for (const { left, top, right, bottom } of merged) {
    const value = data[top - 1]?.[left - 1] ?? null;
    if (value === null) continue;
    const width = typeof value === 'number' ? Math.min(right, data[0]!.length) - left + 1 : 1;
    for (let row = top - 1; row < Math.min(bottom, data.length); row++) {
      if (isInUse[row]) data[row]!.fill(value, left - 1, left - 1 + width);
      filled += Math.max(1, width);
    }
    if (filled > MAX_CELLS) throw new InputError('Its merged cells overlap. Open it and save it again.');
  }
}

function rowsOf(data: unknown[][]): GridRow[] {
  const rows: GridRow[] = [];
  data.forEach((values, index) => {
    const cells = values.map(asText);
    if (cells.some(Boolean)) rows.push({ number: index + 1, cells });
    if (rows.length > MAX_ROWS) throw tooManyRows();
  });
  return rows;
}

/** Each sheet that holds anything. */
export async function readTabs(bytes: Buffer): Promise<Tab[]> {
  const { parts, layouts } = await unpackWorkbook(bytes);
  const repacked = zipSync(Object.fromEntries(parts), { level: 0 }) as Uint8Array<ArrayBuffer>;
  const sheets = await readWorkbook(new Blob([repacked])).catch(({ message }: Error) => {
    throw new InputError(
      `This is not a workbook that can be read: ${quoted(message)}. Open it and save it again.`,
    );
  });
  // A tab that holds only a chart has no data.
  return sheets.flatMap(({ sheet: tab, data = [] }, index) => {
    const { isHidden, merged, unworkedCell } = layouts[index]!;
    if (unworkedCell && !isHidden) {
      throw new InputError(
        `The formula in cell ${unworkedCell} of ${quoted(tab)} has no result yet. Open the workbook in a spreadsheet, recalculate it and save it.`,
      );
    }
    fillMerged(data, merged);
    const rows = rowsOf(data);
    return rows.length > 0 ? { tab, isHidden, rows } : [];
  });
}
