import { nativeCall, phone } from '../phone';

const storageCall = (name, work) =>
  nativeCall(async (...args) => {
    await phone.beforeStorage?.(name, ...args);
    return work(...args);
  });

export default {
  getItem: storageCall('getItem', (key) => phone.storage.get(key) ?? null),
  setItem: storageCall('setItem', (key, text) => void phone.storage.set(key, text)),
  removeItem: storageCall('removeItem', (key) => void phone.storage.delete(key)),
  multiRemove: storageCall('multiRemove', (keys) => keys.forEach((key) => phone.storage.delete(key))),
  getAllKeys: storageCall('getAllKeys', () => [...phone.storage.keys()]),
};
