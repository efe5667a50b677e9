import { SECOND_MS } from '../../src/domain/time';
import { CallFailure } from './Findings';

/** Far more than a week of incidents; it keeps an endless reply from filling memory. */
const MAX_REPLY_BYTES = 50_000_000;

export interface Reply {
  status: number;
  ok: boolean;
  headers: Headers;
  body: Buffer;
  elapsedMs: number;
  redirectedTo?: string;
}

interface CallOptions extends Pick<RequestInit, 'method' | 'headers' | 'body'> {
  maxBytes?: number;
}

/** How long the app waits. */
export interface Patience {
  silenceMs: number;
  totalMs: number;
}

async function readUpTo(response: Response, maxBytes: number, onData: () => void): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    onData();
    size += chunk.length;
    if (size > maxBytes) throw new CallFailure(`The reply is over the limit of ${maxBytes / 1_000_000} MB.`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** The server under check, called with the app's own time limits. */
export class Backend {
  constructor(
    readonly url: URL,
    private readonly patience: Patience,
  ) {}

  /** A path is taken as under the backend's URL. */
  urlOf(path: string): URL {
    return new URL(this.url.href.replace(/\/+$/, '') + path);
  }

  async call(
    target: string | URL,
    { maxBytes = MAX_REPLY_BYTES, ...init }: CallOptions = {},
  ): Promise<Reply> {
    const startedAt = performance.now();
    const { silenceMs, totalMs } = this.patience;
    const controller = new AbortController();
    const giveUpAfter = (ms: number, what: string): NodeJS.Timeout =>
      setTimeout(
        () => controller.abort(new CallFailure(`${what} ${ms / SECOND_MS} s, when the app gives up.`)),
        ms,
      );
    const silence = giveUpAfter(silenceMs, 'Nothing came for');
    const deadline = giveUpAfter(totalMs, 'No whole reply within');
    try {
      const response = await fetch(typeof target === 'string' ? this.urlOf(target) : target, {
        ...init,
        headers: { Accept: typeof target === 'string' ? 'application/json' : '*/*', ...init.headers },
        signal: controller.signal,
      });
      silence.refresh();
      const body = await readUpTo(response, maxBytes, () => silence.refresh());
      const { status, ok, headers, redirected, url } = response;
      const elapsedMs = Math.round(performance.now() - startedAt);
      return { status, ok, headers, body, elapsedMs, redirectedTo: redirected ? url : undefined };
    } catch (error) {
      if (error instanceof CallFailure) throw error;
      const { message, cause } = error as Error & { cause?: NodeJS.ErrnoException };
      throw new CallFailure(`The connection failed: ${cause?.message || cause?.code || message}.`);
    } finally {
      clearTimeout(silence);
      clearTimeout(deadline);
    }
  }
}
