import { outsideApp, whenAwake } from './clock';

const freshDevice = () => ({
  isAlive: false,
  /** The app is killed when this reaches 0. It falls just before and just after each step takes effect. */
  stepsToKill: Infinity,
  storage: new Map(),
  /** Given the AsyncStorage method and its key. */
  storageFails: (_method, _key) => false,
  files: { full: new Map(), small: new Map() },
  isInFront: true,
  frontListeners: new Set(),
  notifications: [],
});

export const device = { ...freshDevice(), life: 0 };
export const resetDevice = () => void Object.assign(device, freshDevice());

export const isLiving = (life) => device.isAlive && life === device.life;

function survives(life) {
  if (isLiving(life) && --device.stepsToKill === 0) device.isAlive = false;
  return isLiving(life);
}

/** One piece of storage or network work. For an app that was killed it never settles. */
export function step(work, takesMs = 1) {
  const { life } = device;
  return new Promise((resolve) => {
    outsideApp.setTimeout(() => {
      if (!survives(life)) return;
      const result = (async () => work())();
      result.catch(() => undefined);
      if (survives(life)) whenAwake(() => isLiving(life) && resolve(result));
    }, takesMs);
  });
}

const storageStep = (method, work) => (key, value) =>
  step(() => {
    if (device.storageFails(method, key)) throw new Error(`${method} failed`);
    return work(key, value);
  });

export const asyncStorage = {
  getItem: storageStep('getItem', (key) => device.storage.get(key) ?? null),
  setItem: storageStep('setItem', (key, text) => device.storage.set(key, text)),
  removeItem: storageStep('multiRemove', (key) => device.storage.delete(key)),
  getAllKeys: storageStep('getAllKeys', () => [...device.storage.keys()]),
  multiRemove: storageStep('multiRemove', (keys) => keys.forEach((key) => device.storage.delete(key))),
};

export const PHOTO_BYTES = 300_000;

// A photo's content is the name that it was picked under, so that it can be followed to the backend.
export const photoFiles = {
  keepPhoto: (workUri, name, size) => step(() => device.files[size].set(name, workUri)),
  hasPhoto: (name) => step(() => device.files.full.has(name)),
  listPhotos: (size) => step(() => [...device.files[size].keys()]),
  deletePhoto: (name, size) => step(() => device.files[size].delete(name)),
  discardWorkFile: async () => undefined,
};

export const photoEncoder = {
  encodePhoto: (uri) =>
    step(() => {
      if (uri.endsWith('.pdf')) throw new Error('Not a picture');
      return { fullUri: uri, smallUri: uri };
    }),
};

export const notifications = {
  readNotificationPermission: async () => 'granted',
  showNotification: (title, body, { id }) =>
    step(
      () =>
        void (device.notifications = [
          ...device.notifications.filter((shown) => shown.id !== id),
          { id, title, body },
        ]),
    ),
};

export const foreground = {
  isInFront: () => device.isInFront,
  onFrontChange(listener) {
    device.frontListeners.add(listener);
    return () => device.frontListeners.delete(listener);
  },
};

export const ids = { prefix: 'id', given: 0 };
export const randomId = () => `${ids.prefix}-${++ids.given}`;
