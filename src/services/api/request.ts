import * as v from 'valibot';
import { ErrorReplySchema } from '@contract/fields';
import { READ_TIMEOUT_MS } from '@contract/limits';
import { SECOND_MS } from '@/domain/time';
import { RequestFailure } from '@/services/api/RequestFailure';
import { backendUrl } from './backendUrl';

export interface RequestOptions {
  method?: 'GET' | 'POST' | 'PUT';
  headers?: Record<string, string>;
  body?: BodyInit;
  timeoutMs?: number;
  maxBytes?: number;
  signal?: AbortSignal;
}

/** Null for an empty body, and undefined for one that is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text || 'null');
  } catch {
    return undefined;
  }
}

/** Retry-After is a number of seconds or an HTTP date, which is by the backend's clock and not the phone's. */
function retryAfterMs(response: Response): number | undefined {
  const header = response.headers.get('Retry-After')?.trim() ?? '';
  const now = Date.parse(response.headers.get('Date') ?? '') || Date.now();
  const waitMs = /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - now;
  return waitMs > 0 ? waitMs : undefined;
}

async function exchange(
  path: string,
  options: RequestOptions,
): Promise<{ response: Response; text: string }> {
  const { method = 'GET', headers, body, signal, timeoutMs = READ_TIMEOUT_MS, maxBytes = Infinity } = options;
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  // The timer runs until the body is read: a reply can stall after its headers.
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const response = await fetch(backendUrl().replace(/\/+$/, '') + path, {
      method,
      headers: { Accept: 'application/json', ...headers },
      body,
      credentials: 'omit',
      signal: controller.signal,
    });
    if (Number(response.headers.get('Content-Length')) > maxBytes) {
      abort();
      throw new RequestFailure('unreadable');
    }
    // On Android, text() never settles if the abort came after the whole reply.
    if (controller.signal.aborted) throw new Error('Aborted');
    const text = await response.text();
    // On Android an abort after the headers resolves with the part read so far.
    if (controller.signal.aborted) throw new Error('Aborted');
    if (maxBytes < Infinity && new TextEncoder().encode(text).length > maxBytes) {
      throw new RequestFailure('unreadable');
    }
    return { response, text };
  } catch (error) {
    if (error instanceof RequestFailure) throw error;
    // Expo's fetch rejects an abort with a plain Error, so only the signals tell the causes apart.
    throw new RequestFailure(
      signal?.aborted ? 'cancelled' : controller.signal.aborted ? 'timeout' : 'network',
    );
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** The app's only HTTP call. It gives a reply that the schema accepts, or throws a RequestFailure. */
export async function request<S extends v.GenericSchema>(
  path: string,
  schema: S,
  options: RequestOptions = {},
): Promise<v.InferOutput<S>> {
  const { response, text } = await exchange(path, options);
  const body = parseJson(text);
  if (!response.ok) {
    throw new RequestFailure('status', {
      status: response.status,
      serverMessage: v.is(ErrorReplySchema, body) ? body.message : undefined,
      retryAfterMs: retryAfterMs(response),
    });
  }
  const parsed = v.safeParse(schema, body);
  if (body === undefined || !parsed.success) throw new RequestFailure('unreadable');
  return parsed.output;
}
