import { Buffer } from 'node:buffer';
import { request } from 'node:http';
import { phone } from '../phone';

/** One request over real HTTP. A request for any host but the backend is noted, and goes nowhere. */
export async function exchange(sent) {
  const { url, method, headers, body } = sent;
  phone.requests.push(sent);
  if (!phone.isConnected || !url.startsWith(`${process.env.EXPO_PUBLIC_API_URL}/`)) {
    throw new Error('The Internet connection appears to be offline');
  }
  const reply = await new Promise((resolve, reject) => {
    request(url, { method, headers, agent: false }, (response) => {
      const chunks = [];
      response.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
      response.on('end', () =>
        resolve({ status: response.statusCode, headers: response.headers, body: Buffer.concat(chunks) }),
      );
    })
      .on('error', reject)
      .end(body ?? undefined);
  });
  await phone.beforeReply?.(sent);
  return reply;
}
