import * as v from 'valibot';
import { ErrorReplySchema } from '../../contract/fields';
import type { Reply } from './Backend';
import { CallFailure, type Say } from './Findings';

const QUOTED_CHARACTERS = 120;
const FAULTS_NAMED = 3;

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

/** Where a value first departs from a schema, or undefined if it fits. */
export function misfit(schema: v.GenericSchema, value: unknown): string | undefined {
  const { issues } = v.safeParse(schema, value, { abortPipeEarly: true });
  if (!issues) return undefined;
  const named = issues.slice(0, FAULTS_NAMED).map((issue) => {
    const where = v.getDotPath(issue) ?? 'the reply';
    return issue.input === undefined ? `${where} is missing` : `${where}: ${shortened(issue.message)}`;
  });
  const others = issues.length - named.length;
  return named.join('; ') + (others > 0 ? ` (and ${others} more)` : '');
}

/** What the app would read from a reply's JSON. */
export function readAs<S extends v.GenericSchema>(schema: S, json: unknown): v.InferOutput<S> {
  const parsed = v.safeParse(schema, json);
  if (parsed.success) return parsed.output;
  throw new CallFailure(`The app cannot read it: ${misfit(schema, json)}`);
}

export function sayHowItArrived(say: Say, reply: Reply): void {
  say('ok', `Answered in ${reply.elapsedMs} ms with ${(reply.body.length / 1000).toFixed(1)} KB.`);
  if (reply.redirectedTo) {
    say(
      'WARN',
      `Redirects to ${reply.redirectedTo}. Give the app the final URL: a redirect can lose a report’s body.`,
    );
  }
}
