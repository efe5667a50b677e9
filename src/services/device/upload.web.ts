import { readPhoto } from './photoFiles.web';
import type { Upload, UploadReply } from './upload';

export const UPLOADS = { outliveApp: false, timeOutByThemselves: false };

/** Through XMLHttpRequest, since fetch tells nothing of an upload's progress. */
export async function upload({
  url,
  method,
  headers,
  parts,
  signal,
  onProgress,
}: Upload): Promise<UploadReply> {
  const pieces = await Promise.all(
    parts.map((part) => (typeof part === 'string' ? part : readPhoto(part.photo))),
  );
  const body = await new Blob(pieces as BlobPart[]).arrayBuffer();
  if (signal.aborted) throw new Error('The upload was called off');
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded, total);
    request.onerror = request.onabort = () => reject(new Error('The upload got no reply'));
    const abort = (): void => request.abort();
    signal.addEventListener('abort', abort);
    request.onload = () => {
      // An abort from here on would wipe the reply's headers.
      signal.removeEventListener('abort', abort);
      resolve({
        status: request.status,
        text: request.responseText,
        header: (name) => request.getResponseHeader(name),
        wasRedirected: request.responseURL !== new URL(url).href,
      });
    };
    request.send(body);
  });
}

export async function sweepUploads(): Promise<void> {}
