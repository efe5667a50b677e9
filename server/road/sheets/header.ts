import { spelling } from '../cells/cell';
import { SHEET_KINDS, type Column, type SheetKind } from './kinds';

export interface Header {
  kind: SheetKind;
  /** The column under each heading, or undefined where the kind has no such heading. */
  columns: (Column | undefined)[];
  missing: Column[];
}

/** A unit or a hint after a heading, as in "Single (₹)" or "Effective from (dd/mm/yyyy)". */
const UNIT = /[([] ?(in )?(₹|rs\.?|inr|rupees|km|km\/hr?|kmph|°|dd.mm.yyyy) ?[)\]]/i;
const headingKey = (text: string): string => spelling(text.replace(UNIT, ''));

const COLUMNS_BY_HEADING = SHEET_KINDS.map((kind) => ({
  kind,
  byHeading: new Map(
    kind.columns.flatMap((column) =>
      [column.field, ...column.headings].map((heading) => [headingKey(heading), column] as const),
    ),
  ),
}));

export const knownHeadings = ({ columns }: Header): number => columns.filter(Boolean).length;

/** The kinds of sheet that know most of a row's cells as headings: none, one, or several that tie. */
export function headersFor(cells: string[]): Header[] {
  const keys = cells.map(headingKey);
  const headers = COLUMNS_BY_HEADING.map(({ kind, byHeading }) => {
    const columns = keys.map((key) => byHeading.get(key));
    return {
      kind,
      columns,
      missing: kind.columns.filter((each) => !each.optional && !columns.includes(each)),
    };
  });
  const most = Math.max(2, ...headers.map(knownHeadings));
  const best = headers.filter((header) => knownHeadings(header) === most);
  const fewestMissing = Math.min(...best.map(({ missing }) => missing.length));
  return best.filter(({ missing }) => missing.length === fewestMissing);
}
