import { randomInt } from 'node:crypto';
import type { Reference } from '../../contract/reference';

export const TEST_TEXT = 'TEST from expressway check-backend. Do not send a patrol. यह केवल परीक्षण है।';

/** Within 5 m, and with a sixth decimal that is never 0, so that a backend which rounds is found out. */
const nudged = (degrees: number): number =>
  (Math.round(degrees * 1e5) * 10 + randomInt(4) * 10 + randomInt(1, 10)) / 1e6;

/** As the app sends one from off the road: no chainage and no direction. */
export function testReport(road: Reference) {
  const { lat, lng } = road.interchanges[0]!;
  const observedAt = new Date().toISOString();
  return { type: 'OTHER', lat: nudged(lat), lng: nudged(lng), description: TEST_TEXT, observedAt };
}

export type TestReport = ReturnType<typeof testReport>;

export async function greyPhoto(): Promise<Blob> {
  // Loaded here, so that no other command waits for it.
  const { default: sharp } = await import('sharp');
  const image = sharp({ create: { width: 640, height: 480, channels: 3, background: 'grey' } });
  return new Blob([new Uint8Array(await image.jpeg().toBuffer())], { type: 'image/jpeg' });
}

export function formOf(report: TestReport, photo?: Blob): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(report)) form.append(name, String(value));
  if (photo) form.append('photos', photo, 'test.jpg');
  return form;
}
