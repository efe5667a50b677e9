import * as v from 'valibot';
import { readRow } from '../../contract/replies/fields';
import type { Say } from './Findings';
import { faultOf, readAs, shortened } from './replies';

/** One kind of record: as the contract has it, and as the app reads it. */
export interface RecordKind {
  strict: v.GenericSchema;
  tolerant: v.GenericSchema;
}

interface Departure {
  verdict: 'WARN' | 'FAIL';
  field: string;
  text: string;
}

type Path = (string | number)[];

const pathOf = (issue: v.BaseIssue<unknown>): Path =>
  issue.path?.map(({ key }) => key as string | number) ?? [];
const fieldOf = (path: Path): string => path.filter((key) => typeof key === 'string').join('.');
const valueAt = (value: unknown, path: Path): unknown =>
  path.reduce((inner, key) => (inner as Record<string, unknown> | undefined)?.[key], value);

/** What the app makes of one value. A row of an inner list is read alone, as the app may drop those before it. */
function readingAt(path: Path, record: unknown, tolerant: v.GenericSchema): unknown {
  const [list, index, ...rest] = path;
  if (typeof index !== 'number') return valueAt(readRow(tolerant, record), path);
  const alone = { ...(record as object), [list!]: [valueAt(record, [list!, index])] };
  return valueAt(readRow(tolerant, alone), [list!, 0, ...rest]);
}

function departuresOf(record: unknown, { strict, tolerant }: RecordKind): Departure[] {
  const issuesBy = (schema: v.GenericSchema) =>
    v.safeParse(schema, record, { abortPipeEarly: true }).issues ?? [];
  const departure = (
    verdict: Departure['verdict'],
    issue: v.BaseIssue<unknown>,
    outcome: string,
  ): Departure => ({
    verdict,
    field: fieldOf(pathOf(issue)),
    text: `${faultOf(issue)}. The app ${outcome}.`,
  });

  const fatal = issuesBy(tolerant);
  if (fatal.length > 0) return fatal.map((issue) => departure('FAIL', issue, 'cannot read the record'));
  return issuesBy(strict).map((issue) => {
    const read = readingAt(pathOf(issue), record, tolerant);
    if (read !== undefined) return departure('WARN', issue, `reads it as ${shortened(JSON.stringify(read))}`);
    const isBlank = (issue.input ?? '') === '';
    return isBlank ? departure('WARN', issue, 'does without it') : departure('FAIL', issue, 'cannot read it');
  });
}

/**
 * Names each field in which records depart from the contract, with the first example: as a warning where the app reads
 * it anyway, and as a failure where it cannot.
 */
export function sayDepartures(say: Say, name: string, records: unknown[], kind: RecordKind): void {
  const found = new Map<string, Departure & { positions: Set<number> }>();
  records.forEach((record, position) => {
    for (const each of departuresOf(record, kind)) {
      const key = `${each.verdict} ${each.field}`;
      if (!found.has(key)) found.set(key, { ...each, positions: new Set() });
      found.get(key)!.positions.add(position);
    }
  });
  for (const { verdict, field, text, positions } of found.values()) {
    const [first] = positions;
    const where =
      records.length > 1 ? ` in ${positions.size} of ${records.length}, first at index ${first}` : '';
    say(verdict, `${field ? `${name}.${field}` : name}${where}: ${text}`);
  }
}

/** A reply of one record, as the app would read it. */
export function checkRecord<Kind extends RecordKind>(
  say: Say,
  name: string,
  json: unknown,
  kind: Kind,
): v.InferOutput<Kind['tolerant']> {
  const record = readAs(kind.tolerant, json);
  sayDepartures(say, name, [json], kind);
  return record;
}
