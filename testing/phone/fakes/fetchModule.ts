import { Buffer } from 'node:buffer';
import { request } from 'node:http';
import { Platform } from 'react-native';
import { nativeCall, phone } from '../phone';

const replies = new WeakMap();
const cancelled = new WeakSet();

function exchange(url, { method, headers }, body) {
  return new Promise((resolve, reject) => {
    request(url, { method, headers: Object.fromEntries(headers), agent: false }, (reply) => {
      const chunks = [];
      reply.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
      reply.on('end', () =>
        resolve({ status: reply.statusCode, headers: reply.headers, text: Buffer.concat(chunks).toString() }),
      );
    })
      .on('error', reject)
      .end(body ?? undefined);
  });
}

class NativeResponse {
  addListener() {}

  removeListener() {}

  removeAllListeners() {}

  get status() {
    return replies.get(this).status;
  }

  get _rawHeaders() {
    return Object.entries(replies.get(this).headers);
  }

  /** After NativeResponse.kt and .swift: a cancel that comes after the whole reply leaves Android waiting for good. */
  async text() {
    if (cancelled.has(this)) {
      if (Platform.OS === 'android') await new Promise(() => {});
      throw new Error('Fetch request has been canceled');
    }
    return replies.get(this).text;
  }
}

class NativeRequest {
  constructor(response) {
    this.response = response;
  }

  start = nativeCall(async (url, init, body) => {
    const sent = { url, method: init.method, headers: Object.fromEntries(init.headers), body };
    phone.requests.push(sent);
    // A request for any other host is noted, and goes nowhere.
    if (!phone.isConnected || !url.startsWith(`${process.env.EXPO_PUBLIC_API_URL}/`)) {
      throw new Error('The Internet connection appears to be offline');
    }
    replies.set(this.response, await exchange(url, init, body));
    await phone.beforeReply?.(sent);
  });

  /** Too late, always: the headers still come, which is the harder case for the app. */
  cancel() {
    cancelled.add(this.response);
  }
}

/** The native half of Expo's fetch, over real HTTP. */
export const ExpoFetchModule = { NativeRequest, NativeResponse };
