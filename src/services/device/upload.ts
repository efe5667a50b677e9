import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { photoUri } from './photoFiles';
import { randomId } from './randomId';

export interface Upload {
  url: string;
  method: 'POST' | 'PUT';
  headers: Record<string, string>;
  /** The body: text, and kept photos by name. */
  parts: readonly (string | { photo: string })[];
  signal: AbortSignal;
  /** Whether it may go on after the app has been ended, where the phone can do that. */
  mayOutliveApp: boolean;
  /** Bytes count as sent once the phone has buffered them. */
  onProgress(sentBytes: number, totalBytes: number): void;
}

export interface UploadReply {
  status: number;
  text: string;
  header(name: string): string | null | undefined;
  /** Only a browser tells. */
  wasRedirected?: boolean;
}

export const UPLOADS = {
  /** iOS carries one on in a session of its own, which waits for a signal and survives a kill. */
  outliveApp: Platform.OS === 'ios',
  /**
   * Android ends one after 60 s of silence, and drops its connection. Cancelled any sooner, a dead HTTP/2
   * connection stays in the pool, and the next try would hang on it too.
   */
  timeOutByThemselves: Platform.OS === 'android',
};

const bodiesFolder = (): Directory => new Directory(Paths.cache, 'report-bodies');

async function writeBody(body: File, parts: Upload['parts']): Promise<void> {
  bodiesFolder().create({ idempotent: true });
  body.create();
  for (const part of parts) {
    const contents =
      typeof part === 'string' ? part : await new File((await photoUri(part.photo, 'full'))!).bytes();
    body.write(contents, { append: true });
  }
}

/** By the phone's own means, so that it goes on behind the dialer and the lock screen. Any status resolves. */
export async function upload({
  url,
  method,
  headers,
  parts,
  signal,
  mayOutliveApp,
  onProgress,
}: Upload): Promise<UploadReply> {
  const body = new File(bodiesFolder(), randomId());
  try {
    await writeBody(body, parts);
    const reply = await body.upload(url, {
      httpMethod: method,
      // OkHttp then keeps no connection for the next upload, which may come after a dead zone.
      headers: UPLOADS.timeOutByThemselves ? { ...headers, Connection: 'close' } : headers,
      sessionType: mayOutliveApp ? 'background' : 'foreground',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    });
    // Android gives the names in lower case, and iOS as they came.
    const header = (name: string): string | undefined =>
      Object.entries(reply.headers).find(([each]) => each.toLowerCase() === name.toLowerCase())?.[1];
    return { status: reply.status, text: reply.body, header };
  } finally {
    if (body.exists) body.delete();
  }
}

/** Deletes the bodies that a kill left behind. */
export async function sweepUploads(): Promise<void> {
  if (bodiesFolder().exists) bodiesFolder().delete();
}
