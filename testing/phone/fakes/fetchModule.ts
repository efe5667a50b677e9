import { nativeCall } from '../phone';
import { exchange } from './network';

const replies = new WeakMap();
const cancelled = new WeakSet();

class NativeResponse {
  addListener() {}

  removeListener() {}

  removeAllListeners() {}

  cancelStreaming() {}

  get status() {
    return replies.get(this).status;
  }

  get _rawHeaders() {
    return Object.entries(replies.get(this).headers);
  }

  /** After NativeResponse.kt: once cancelled it gives nothing, and never says that it has ended. */
  async startStreaming() {
    return cancelled.has(this) ? null : new Uint8Array(replies.get(this).body);
  }
}

class NativeRequest {
  constructor(response) {
    this.response = response;
  }

  start = nativeCall(async (url, { method, headers }, body) => {
    replies.set(this.response, await exchange({ url, method, headers: Object.fromEntries(headers), body }));
  });

  /** Too late, always: the headers still come, which is the harder case for the app. */
  cancel() {
    cancelled.add(this.response);
  }
}

/** The native half of Expo's fetch, over real HTTP. */
export const ExpoFetchModule = { NativeRequest, NativeResponse };
