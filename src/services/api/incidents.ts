import * as v from 'valibot';
import {
  FeedReplySchema,
  IDEMPOTENCY_HEADER,
  IncidentReplySchema,
  INSTALL_ID_HEADER,
  ReceiptReplySchema,
  type Incident,
  type NewIncident,
  type Receipt,
} from '@contract/incidents';
import { uploadTimeoutMs } from '@/domain/outbox/link';
import { backendUrl } from './backendUrl';
import { request } from './request';

interface Sender {
  key: string;
  installId: string;
  signal?: AbortSignal;
}

const incidentPath = (id: string): string => `/incidents/${encodeURIComponent(id)}`;

const bytesIn = (photos: readonly Blob[]): number => photos.reduce((sum, photo) => sum + photo.size, 0);

/** On a phone each photo is an expo-file-system File: Expo's fetch throws on a `{uri, name, type}` part. */
export function postIncident(
  content: NewIncident,
  photos: readonly Blob[],
  sender: Sender,
): Promise<Receipt> {
  const body = new FormData();
  for (const [field, value] of Object.entries(content)) {
    // Expo's FormData would send an absent value as the word "undefined".
    if (value !== undefined) body.append(field, String(value));
  }
  photos.forEach((photo, index) => body.append('photos', photo, `photo-${index + 1}.jpg`));
  return request('/incidents', ReceiptReplySchema, {
    method: 'POST',
    headers: { [INSTALL_ID_HEADER]: sender.installId, [IDEMPOTENCY_HEADER]: sender.key },
    body,
    timeoutMs: uploadTimeoutMs(bytesIn(photos)),
    signal: sender.signal,
  });
}

export async function putPhoto(id: string, index: number, photo: Blob, sender: Sender): Promise<void> {
  // An empty reply or any JSON will do. A Wi-Fi login page is neither.
  await request(`${incidentPath(id)}/photos/${index}`, v.unknown(), {
    method: 'PUT',
    headers: { [INSTALL_ID_HEADER]: sender.installId, 'Content-Type': 'image/jpeg' },
    body: await photo.arrayBuffer(),
    timeoutMs: uploadTimeoutMs(photo.size),
    signal: sender.signal,
  });
}

export function getIncidentsSince(time: number, signal?: AbortSignal): Promise<Incident[]> {
  return request(`/incidents?since=${encodeURIComponent(new Date(time).toISOString())}`, FeedReplySchema, {
    signal,
  });
}

/** Give `installId` only for an own report. */
export function getIncident(
  id: string,
  installId: string | undefined,
  signal?: AbortSignal,
): Promise<Incident> {
  const headers = installId === undefined ? undefined : { [INSTALL_ID_HEADER]: installId };
  return request(incidentPath(id), IncidentReplySchema, { headers, signal });
}

/** A reply's photo URL may be relative to the API. Undefined for one that is not a web address. */
export function absolutePhotoUrl(url: string): string | undefined {
  try {
    const absolute = new URL(url, `${backendUrl().replace(/\/+$/, '')}/`);
    return /^https?:$/.test(absolute.protocol) ? absolute.href : undefined;
  } catch {
    return undefined;
  }
}
