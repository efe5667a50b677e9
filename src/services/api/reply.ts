import * as v from 'valibot';
import { ErrorReplySchema } from '@contract/fields';
import { SECOND_MS } from '@/domain/time';
import { learnClockError, now } from '../clock';
import { RequestFailure } from './RequestFailure';

export interface Reply {
  status: number;
  text: string;
  header(name: string): string | null | undefined;
  /** When its headers came, by the phone's clock. Absent if the app may have slept through that. */
  heardAt?: number;
}

/** Null for an empty body, and undefined for one that is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text || 'null');
  } catch {
    return undefined;
  }
}

/** A cache keeps the backend's Date, and says in Age how long it has held the reply. */
const backendTimeOf = ({ header }: Reply): number =>
  Date.parse(header('Date') ?? '') + (Number(header('Age')) || 0) * SECOND_MS;

/** Retry-After is a number of seconds or an HTTP date. */
function retryAfterMs(reply: Reply): number | undefined {
  const header = reply.header('Retry-After')?.trim() ?? '';
  const waitMs = /^\d+$/.test(header)
    ? Number(header) * SECOND_MS
    : Date.parse(header) - (backendTimeOf(reply) || now());
  return waitMs > 0 ? waitMs : undefined;
}

/** The body, if the reply is a success that the schema accepts. Otherwise it throws a RequestFailure. */
export function bodyOf<S extends v.GenericSchema>(reply: Reply, schema: S): v.InferOutput<S> {
  const body = parseJson(reply.text);
  if (reply.status < 200 || reply.status >= 300) {
    throw new RequestFailure('status', {
      status: reply.status,
      serverMessage:
        v.is(ErrorReplySchema, body) && !/^\s*<(!doctype|html)/i.test(body.message)
          ? body.message
          : undefined,
      retryAfterMs: retryAfterMs(reply),
    });
  }
  const parsed = v.safeParse(schema, body);
  if (body === undefined || !parsed.success) throw new RequestFailure('unreadable');
  // Only now, since a Wi-Fi login page has a clock of its own.
  const errorMs = backendTimeOf(reply) - (reply.heardAt ?? NaN);
  if (!Number.isNaN(errorMs)) learnClockError(errorMs);
  return parsed.output;
}
