import { backend, respond } from './backend';
import { outsideApp, whenAwake } from './clock';
import { device, isLiving, PHOTO_BYTES, step } from './device';

const PLATFORMS = {
  browser: { outliveApp: false, timeOutByThemselves: false },
  ios: { outliveApp: true, timeOutByThemselves: false },
  android: { outliveApp: false, timeOutByThemselves: true },
};
export const PLATFORM_NAMES = Object.keys(PLATFORMS);
export const UPLOADS = {};

/** `isUp`: whether there really is a link, whatever the phone says. */
export const link = { isUp: true };

export function resetLink(platform) {
  Object.assign(UPLOADS, PLATFORMS[platform]);
  link.isUp = true;
}

const PROGRESS_EVERY_MS = 5_000;
const ANDROID_TIMEOUT_MS = 60_000;
const BUFFER_BYTES = 64_000;

/** One request over the link. With `outlivesApp` it waits for a link, and goes on after a kill. */
function carry(request, { signal, onProgress, outlivesApp }) {
  const { life } = device;
  const isOpen = () => request.state === 'open' && (outlivesApp || isLiving(life));
  const later = (ms, work) => outsideApp.setTimeout(() => isOpen() && work(), ms);
  const bytes = request.photos.length * PHOTO_BYTES + 500;
  const progress = (sent) => whenAwake(() => isLiving(life) && onProgress?.(Math.min(sent, bytes), bytes));

  return new Promise((resolve, reject) => {
    if (!isLiving(life)) return;
    if (signal.aborted) return reject(new Error('Aborted'));
    backend.requests.push(Object.assign(request, { at: performance.now(), state: 'open', life }));
    signal.addEventListener('abort', () => {
      if (!isLiving(life) || request.state !== 'open') return;
      request.state = 'aborted';
      reject(new Error('Aborted'));
    });

    function end(treatment) {
      request.state = 'ended';
      const reply = respond(request, treatment);
      if (isLiving(life)) step(() => reply ?? Promise.reject(new Error('No reply')), 0).then(resolve, reject);
    }

    function start() {
      if (!link.isUp) return outlivesApp ? later(PROGRESS_EVERY_MS, start) : later(1, () => end('drop'));
      const treatment = backend.treats(request);
      if (treatment === 'hang') return;
      if (treatment === 'hangAtHalf') {
        progress(bytes / 2);
        if (UPLOADS.timeOutByThemselves) later(ANDROID_TIMEOUT_MS, () => end('drop'));
        return;
      }
      const takesMs = treatment === 'drop' ? 1 : Math.ceil((bytes * 8) / backend.kbitPerSecond);
      const tick = (atMs) => {
        progress(BUFFER_BYTES + (bytes * atMs) / takesMs);
        if (atMs + PROGRESS_EVERY_MS < takesMs)
          later(PROGRESS_EVERY_MS, () => tick(atMs + PROGRESS_EVERY_MS));
      };
      if (treatment !== 'drop') tick(0);
      later(takesMs, () => end(link.isUp ? treatment : 'drop'));
    }
    start();
  });
}

export async function fakeFetch(url, { headers, signal }) {
  const since = Date.parse(new URL(url).searchParams.get('since'));
  const kind = Number.isNaN(since)
    ? 'read'
    : Math.abs(require('@/services/clock').now() - since) < 2_000
      ? 'probe'
      : 'lookUp';
  const reply = await carry({ kind, since, id: url.split('/').pop(), headers, photos: [] }, { signal });
  const chunks = [new TextEncoder().encode(reply.text)];
  return {
    status: reply.status,
    headers: { get: (name) => reply.headers?.[name] ?? null },
    body: { getReader: () => ({ read: async () => ({ value: chunks.pop() }) }) },
  };
}

export async function upload({ url, headers, parts, signal, onProgress, mayOutliveApp }) {
  const [, id, part, index] = /incidents(?:\/(\w+)\/(photo|message)s\/?(\d)?)?$/.exec(url);
  const text = parts.filter((each) => typeof each === 'string').join('');
  const request = {
    ...{
      kind: part ?? 'post',
      id,
      index: Number(index),
      headers,
      key: headers['Idempotency-Key'],
      isUpload: true,
    },
    fields: Object.fromEntries(
      [...text.matchAll(/name="(\w+)"\r\n\r\n(.*?)\r\n--/gs)].map((field) => field.slice(1)),
    ),
    photos: parts.flatMap(({ photo }) => (photo ? device.files.full.get(photo) : [])),
    message: part === 'message' && JSON.parse(text),
  };
  const reply = await carry(request, {
    signal,
    onProgress,
    outlivesApp: UPLOADS.outliveApp && mayOutliveApp,
  });
  return { ...reply, header: (name) => reply.headers?.[name] };
}

export const sweepUploads = async () => undefined;
