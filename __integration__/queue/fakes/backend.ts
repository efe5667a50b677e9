import { device, isLiving, step } from './device';

const freshBackend = () => ({
  /** By idempotency key. */
  incidents: new Map(),
  requests: [],
  /** 'answer', 'hang', 'drop', 'loseReply', 'html', 'cutOff', or `{status, message, headers}`. */
  treats: (_request) => 'answer',
  kbitPerSecond: 10_000,
});

/** A backend that honours the idempotency key, and the link to it. */
export const backend = freshBackend();
export const resetBackend = () => void Object.assign(backend, freshBackend());

export const incidents = () => [...backend.incidents.values()];
export const requestsOf = (...kinds) => backend.requests.filter(({ kind }) => kinds.includes(kind));

/** Like Expo's, it keeps a part as it was given. */
export class FakeFormData {
  fields = {};
  photos = [];

  append(name, value) {
    if (name === 'photos') this.photos.push(value);
    else this.fields[name] = value;
  }
}

function requestFrom(url, { method, headers, body }) {
  const common = { headers, at: performance.now(), state: 'open' };
  if (method === 'GET') return { ...common, kind: 'probe', photos: [] };
  if (method === 'POST') return { ...common, kind: 'post', key: headers['Idempotency-Key'], ...body };
  const [, id, index] = /incidents\/(.+)\/photos\/(\d)$/.exec(url);
  return { ...common, kind: 'photo', id, index: Number(index), photos: [body] };
}

function store({ kind, key = Symbol('no key'), id, index, fields, photos, headers }) {
  if (kind === 'probe') return [];
  const contents = photos.map((photo) => photo.content);
  const installId = headers['X-Install-Id'];
  if (kind === 'photo') {
    incidents().find((incident) => incident.id === id).photos[index] = contents[0];
    return {};
  }
  if (!backend.incidents.has(key)) {
    const number = backend.incidents.size + 1;
    backend.incidents.set(key, {
      ...fields,
      id: `i${number}`,
      ref: `R${number}`,
      installId,
      photos: contents,
    });
  }
  const incident = backend.incidents.get(key);
  return { id: incident.id, ref: incident.ref, status: 'SUBMITTED' };
}

const response = (status, text, headers = {}) => ({
  status,
  ok: status < 300,
  headers: { get: (name) => headers[name] ?? null },
  text: async () => text,
});

function respond(request, treatment) {
  if (treatment.status) {
    const { status, message, headers } = treatment;
    return response(status, message ? JSON.stringify({ message }) : '<h1>Error</h1>', headers);
  }
  if (treatment === 'html') return response(200, '<h1>Sign in to Wi-Fi</h1>');
  const text = treatment === 'drop' ? '' : JSON.stringify(store(request));
  if (treatment === 'drop' || treatment === 'loseReply') throw new Error('fetch failed');
  return response(200, treatment === 'cutOff' ? text.slice(0, -1) : text);
}

export function fakeFetch(url, init) {
  const { life } = device;
  return new Promise((resolve, reject) => {
    if (!isLiving(life)) return;
    if (init.signal.aborted) return reject(new Error('fetch failed'));
    const request = requestFrom(url, init);
    backend.requests.push(request);
    init.signal.addEventListener('abort', () => {
      if (!isLiving(life) || request.state !== 'open') return;
      request.state = 'aborted';
      reject(new Error('fetch failed'));
    });

    const treatment = backend.treats(request);
    if (treatment === 'hang') return;
    const bytes = request.photos.reduce((sum, photo) => sum + photo.size, 500);
    step(
      () => {
        if (request.state !== 'open') return undefined;
        request.state = 'ended';
        return respond(request, treatment);
      },
      Math.ceil((bytes * 8) / backend.kbitPerSecond),
    ).then(resolve, reject);
  });
}

export function postGapsInSeconds() {
  const posts = requestsOf('post');
  return posts.slice(1).map((post, index) => Math.round((post.at - posts[index].at) / 1000));
}

/** Gives the treatments in turn to the reports and photos that come, and answers the rest. */
export function treatUploads(...treatments) {
  backend.treats = ({ kind }) => (kind !== 'probe' && treatments.shift()) || 'answer';
}
