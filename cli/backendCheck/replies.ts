import * as v from 'valibot';
import { ErrorReplySchema } from '../../contract/fields';
import { readRow } from '../../contract/replies/fields';
import type { Reply } from './Backend';
import { CallFailure, type Say } from './Findings';

const QUOTED_CHARACTERS = 120;

export const shortened = (text: string): string =>
  text.length > QUOTED_CHARACTERS ? `${text.slice(0, QUOTED_CHARACTERS)}…` : text;

function jsonOrUndefined(reply: Reply): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(reply.body));
  } catch {
    return undefined;
  }
}

export function expectSuccess(reply: Reply): void {
  if (reply.ok) return;
  const body = jsonOrUndefined(reply);
  const message = v.is(ErrorReplySchema, body) ? `: "${shortened(body.message)}"` : '.';
  throw new CallFailure(`Answered ${reply.status}${message}`);
}

export function jsonOf(reply: Reply): unknown {
  expectSuccess(reply);
  const json = jsonOrUndefined(reply);
  if (json !== undefined) return json;
  throw new CallFailure(`The reply is not JSON. It starts: "${shortened(reply.body.toString())}"`);
}

export function faultOf({ kind, input, expected, message }: v.BaseIssue<unknown>): string {
  if (input === undefined) return 'Missing';
  if (kind === 'transformation') return shortened(message);
  const got = `Got ${shortened(JSON.stringify(input))}`;
  return kind === 'schema' && expected !== 'unknown'
    ? `${got}, not ${expected}`
    : `${got}. ${shortened(message)}`;
}

/** What the app would read from a reply's JSON. */
export function readAs<S extends v.GenericSchema>(schema: S, json: unknown): v.InferOutput<S> {
  const parsed = v.safeParse(schema, json, { abortEarly: true });
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  throw new CallFailure(`The app cannot use it: ${v.getDotPath(issue) ?? 'the reply'}: ${faultOf(issue)}.`);
}

export const listOf = (reply: Reply): unknown[] => readAs(v.array(v.unknown()), jsonOf(reply));

export const readableRows = <S extends v.GenericSchema>(schema: S, rows: unknown[]): v.InferOutput<S>[] =>
  rows.map((row) => readRow(schema, row)).filter((row) => row !== undefined);

export function sayHowItArrived(say: Say, reply: Reply): void {
  say('ok', `Answered in ${reply.elapsedMs} ms with ${(reply.body.length / 1000).toFixed(1)} KB.`);
  if (reply.redirectedTo) {
    say(
      'WARN',
      `Redirects to ${reply.redirectedTo}. Give the app the final URL: a redirect can lose a report’s body.`,
    );
  }
}
