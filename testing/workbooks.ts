import writeWorkbook from 'write-excel-file/node';

type Cell = string | number | Date | null | { value: string | number; rowSpan?: number; columnSpan?: number };

/** An .xlsx file with these sheets, by the names on their tabs. */
export const workbookOf = (sheets: Record<string, Cell[][]>): Promise<Buffer> =>
  writeWorkbook(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();
