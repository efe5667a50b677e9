import * as v from 'valibot';
import { IDEMPOTENCY_HEADER, INSTALL_ID_HEADER, type NewIncident } from '@contract/incidents';
import type { NewMessage } from '@contract/messages';
import { MessageReceiptReplySchema, ReceiptReplySchema, type Receipt } from '@contract/replies/incidents';
import { FIRST_BYTE_MS, silenceAllowedMs } from '@/domain/outbox/link';
import { SECOND_MS } from '@/domain/time';
import { logError } from '@/lib/logger';
import { isInFront, onFrontChange } from '../device/foreground';
import { randomId } from '../device/randomId';
import { upload, UPLOADS, type Upload, type UploadReply } from '../device/upload';
import { incidentPath, urlOf } from './address';
import { bodyOf } from './reply';
import { startWatchdog } from './watchdog';

/** What the phone did while the app slept is told a moment after it wakes. */
const WAKING_MS = 2 * SECOND_MS;

export interface Sending extends Pick<Upload, 'mayOutliveApp' | 'onProgress'> {
  installId: string;
  signal: AbortSignal;
}

async function send(
  request: Pick<Upload, 'method' | 'headers' | 'parts'> & { path: string },
  { installId, signal, mayOutliveApp, onProgress }: Sending,
): Promise<UploadReply> {
  const startedAt = performance.now();
  let hasConnected = false;
  let wokeAt = -Infinity;
  const stopListening = onFrontChange(() => (wokeAt = performance.now()));
  const isPhonesToJudge = (): boolean =>
    (UPLOADS.timeOutByThemselves && hasConnected) ||
    (UPLOADS.outliveApp && (!isInFront() || performance.now() - wokeAt < WAKING_MS));
  const watchdog = startWatchdog(FIRST_BYTE_MS, signal, isPhonesToJudge);
  try {
    return await upload({
      ...request,
      url: urlOf(request.path),
      headers: { Accept: 'application/json', [INSTALL_ID_HEADER]: installId, ...request.headers },
      signal: watchdog.signal,
      mayOutliveApp,
      onProgress(sentBytes, totalBytes) {
        hasConnected = true;
        watchdog.allow(silenceAllowedMs(sentBytes, totalBytes, performance.now() - startedAt));
        onProgress(sentBytes, totalBytes);
      },
    });
  } catch (error) {
    if (!watchdog.signal.aborted) logError(error);
    throw watchdog.failure();
  } finally {
    stopListening();
    watchdog.end();
  }
}

/** The native upload sends one file, so the multipart body is put together here. */
export async function postIncident(
  { key, content }: { key: string; content: NewIncident },
  photoNames: readonly string[],
  sending: Sending,
): Promise<Receipt> {
  // Random, so that no description can hold it.
  const boundary = randomId();
  const opening = (name: string, rest = ''): string =>
    `--${boundary}\r\nContent-Disposition: form-data; name="${name}"${rest}\r\n\r\n`;
  const parts = [
    ...Object.entries(content).flatMap(([name, value]) =>
      value === undefined ? [] : `${opening(name)}${value}\r\n`,
    ),
    ...photoNames.flatMap((photo, index) => [
      opening('photos', `; filename="photo-${index + 1}.jpg"\r\nContent-Type: image/jpeg`),
      { photo },
      '\r\n',
    ]),
    `--${boundary}--\r\n`,
  ];
  const headers = { 'Content-Type': `multipart/form-data; boundary=${boundary}`, [IDEMPOTENCY_HEADER]: key };
  return bodyOf(
    await send({ path: '/incidents', method: 'POST', headers, parts }, sending),
    ReceiptReplySchema,
  );
}

/**
 * Tells whether the reply proves that the photo is stored. Only an empty one does: a phone follows a redirect
 * without saying so, and any JSON may be some other page's.
 */
export async function putPhoto(id: string, index: number, photo: string, sending: Sending): Promise<boolean> {
  const path = `${incidentPath(id)}/photos/${index}`;
  const reply = await send(
    { path, method: 'PUT', headers: { 'Content-Type': 'image/jpeg' }, parts: [{ photo }] },
    sending,
  );
  bodyOf(reply, v.unknown());
  return reply.text === '' && !reply.wasRedirected;
}

export async function postMessage(
  id: string,
  key: string,
  message: NewMessage,
  sending: Sending,
): Promise<void> {
  const headers = { 'Content-Type': 'application/json', [IDEMPOTENCY_HEADER]: key };
  const path = `${incidentPath(id)}/messages`;
  const reply = await send({ path, method: 'POST', headers, parts: [JSON.stringify(message)] }, sending);
  bodyOf(reply, reply.wasRedirected ? v.never() : MessageReceiptReplySchema);
}
