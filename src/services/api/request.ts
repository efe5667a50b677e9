import type * as v from 'valibot';
import { LONGEST_READ_MS, READ_TIMEOUT_MS } from '@contract/limits';
import { mapInSlices } from '@/lib/inSlices';
import { urlOf } from './address';
import { bodyOf, type Reply } from './reply';
import { RequestFailure } from './RequestFailure';
import { startWatchdog } from './watchdog';

/** A phone decodes text in JavaScript, so a large chunk is taken a piece at a time. */
const DECODED_AT_ONCE = 16_384;

export interface RequestOptions {
  headers?: Record<string, string>;
  maxBytes?: number;
  /** It is asked for again and again, so a backend that gives an ETag need send it only when it changes. */
  isPolled?: boolean;
  signal?: AbortSignal;
}

async function textOf(chunks: readonly Uint8Array[]): Promise<string> {
  const decoder = new TextDecoder();
  const pieces = chunks.flatMap((chunk) =>
    Array.from({ length: Math.ceil(chunk.length / DECODED_AT_ONCE) }, (_, index) =>
      chunk.subarray(index * DECODED_AT_ONCE, (index + 1) * DECODED_AT_ONCE),
    ),
  );
  return (await mapInSlices(pieces, (piece) => decoder.decode(piece, { stream: true }))).join('');
}

async function get(path: string, { headers, signal, maxBytes = Infinity }: RequestOptions): Promise<Reply> {
  const watchdog = startWatchdog(READ_TIMEOUT_MS, signal);
  const startedAt = performance.now();
  const chunks: Uint8Array[] = [];
  let response: Response;
  let heardAt: number | undefined;
  try {
    const askedAt = Date.now();
    response = await fetch(urlOf(path), {
      headers: { Accept: 'application/json', ...headers },
      cache: 'no-store',
      credentials: 'omit',
      signal: watchdog.signal,
    });
    // Only an app that slept, or whose clock was set meanwhile, waits longer than the time-out.
    heardAt = Math.abs(Date.now() - askedAt) <= READ_TIMEOUT_MS ? Date.now() : undefined;
    if (Number(response.headers.get('Content-Length')) > maxBytes) throw new RequestFailure('unreadable');
    const reader = response.body?.getReader();
    for (let bytes = 0; ;) {
      watchdog.allow(Math.min(READ_TIMEOUT_MS, startedAt + LONGEST_READ_MS - performance.now()));
      const chunk = (await reader?.read())?.value;
      // On Android an abort after the headers can end the body as if it were whole.
      if (watchdog.signal.aborted) throw watchdog.failure();
      if (!chunk) break;
      if ((bytes += chunk.length) > maxBytes) throw new RequestFailure('unreadable');
      chunks.push(chunk);
    }
  } catch (error) {
    throw error instanceof RequestFailure ? error : watchdog.failure();
  } finally {
    watchdog.end();
  }
  return {
    status: response.status,
    header: (name) => response.headers.get(name),
    heardAt,
    text: await textOf(chunks),
  };
}

/** The phone's own HTTP cache is off, since it would keep incidents on disk. */
let lastPolled: { path: string; tag: string; text: string } | undefined;

export const forgetPolledReply = (): void => (lastPolled = undefined);

async function poll(path: string, options: RequestOptions): Promise<Reply> {
  const known = lastPolled?.path === path ? lastPolled : undefined;
  const reply = await get(path, { ...options, headers: known && { 'If-None-Match': known.tag } });
  if (known && reply.status === 304) return { ...reply, status: 200, text: known.text };
  const tag = reply.status === 200 && reply.header('ETag');
  lastPolled = tag ? { path, tag, text: reply.text } : undefined;
  return reply;
}

/** Every read of the backend. It gives a reply that the schema accepts, or throws a RequestFailure. */
export async function request<S extends v.GenericSchema>(
  path: string,
  schema: S,
  options: RequestOptions = {},
): Promise<v.InferOutput<S>> {
  const reply = await (options.isPolled ? poll : get)(path, options);
  try {
    return bodyOf(reply, schema);
  } catch (error) {
    // It may have been cut short, and the backend would go on saying that it has not changed.
    if (options.isPolled) forgetPolledReply();
    throw error;
  }
}
