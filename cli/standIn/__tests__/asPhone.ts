import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const INSTALL_ID = '3f0e5b1c-7a52-4d0e-9c1b-52a1d0c8e6f4';
export const REPORT = { type: 'ACCIDENT', lat: 12.58, lng: 77.04 };

export const image = (background = 'red') =>
  sharp({ create: { width: 320, height: 240, channels: 3, background } });
export const jpeg = (background?) => image(background).jpeg().toBuffer();

export function postReport(standIn, fields = {}, { photos = [], headers = {}, signal } = {}) {
  const body = new FormData();
  for (const [name, value] of Object.entries({ ...REPORT, ...fields })) {
    if (value !== undefined) body.append(name, String(value));
  }
  for (const photo of photos) body.append('photos', new Blob([photo], { type: 'image/jpeg' }), 'photo.jpg');
  return fetch(`${standIn.apiUrl}/incidents`, {
    method: 'POST',
    headers: { 'X-Install-Id': INSTALL_ID, ...headers },
    body,
    signal,
  });
}

export const putPhoto = (standIn, id, position, body, installId = INSTALL_ID) =>
  fetch(`${standIn.apiUrl}/incidents/${id}/photos/${position}`, {
    method: 'PUT',
    headers: { 'X-Install-Id': installId },
    body,
  });

export const postMessage = (standIn, id, fields = {}, { key = randomUUID(), installId = INSTALL_ID } = {}) =>
  fetch(`${standIn.apiUrl}/incidents/${id}/messages`, {
    method: 'POST',
    headers: { 'X-Install-Id': installId, 'Idempotency-Key': key, 'Content-Type': 'application/json' },
    body: JSON.stringify({ text: 'We are on the shoulder', writtenAt: new Date().toISOString(), ...fields }),
  });

export const newReport = async (standIn, fields?, options?) =>
  (await postReport(standIn, fields, options)).json();

export const getJson = async (standIn, path) => (await fetch(standIn.apiUrl + path)).json();
export const getBytes = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
export const statusAndMessage = async (response) => [response.status, (await response.json()).message];
