const listeners = new Set();
let state = { isConnected: true };

export function setConnected(isConnected) {
  state = { isConnected };
  listeners.forEach((listener) => listener(state));
}

export default {
  configure: jest.fn(),
  refresh: async () => state,
  // As in the real one, a listener hears the present state on subscribing.
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
