import type { Reference } from '../../../contract/reference';
import { ROAD_DETAILS, type ImportLog } from '../importLog';
import { fieldOf, withField } from '../sheets/fields';
import type { SheetKind } from '../sheets/kinds';
import type { SheetRow } from '../sheets/readRow';
import { updateRow } from './updateRow';

/** Fields of two columns each, which mean nothing with only one. */
const PAIRS = ['towards', 'towardsHi', 'annualPass'] as const;

/** The road sheet's one row: the name, the ends and the passes. */
export function updateDetails(road: Reference, kind: SheetKind, rows: SheetRow[], log: ImportLog): Reference {
  const [first, second] = rows;
  if (!first) return road;
  if (second) {
    log.errors.push({
      source: second.sourceOf('name'),
      message: 'A road sheet has one row under its header, and this is a second.',
    });
  }
  const { row, edits } = updateRow(road, first.values, kind);
  log.changes.push(...edits.map((edit) => `Changed road: ${edit}`));

  let updated = row;
  for (const pair of PAIRS) {
    if (updated[pair] === road[pair]) continue;
    const halves = kind.columns.filter(({ field }) => field.startsWith(`${pair}.`));
    const [blank, alsoBlank] = halves.filter(({ field }) => fieldOf(updated, field) === undefined);
    if (alsoBlank) {
      updated = withField(updated, pair, undefined);
    } else if (blank) {
      const message = `Give both ${halves.map(({ headings }) => headings[0]).join(' and ')}, or neither.`;
      log.errors.push({ source: first.sourceOf(blank.field), message });
    }
  }
  log.origins.set(ROAD_DETAILS, first.sourceOf);
  return updated;
}
