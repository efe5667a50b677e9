import { buffer } from 'node:stream/consumers';
import { fromBufferPromise } from 'yauzl';
import { InputError } from '../importLog';
import { megabytes } from '../words';

const MAX_ENTRIES = 2_000;

/** The wanted files of an archive, by name. yauzl holds each to its stated size, so those sizes can be trusted. */
export async function unzip(bytes: Buffer, wanted: RegExp, maxBytes: number): Promise<Map<string, Buffer>> {
  const files = new Map<string, Buffer>();
  try {
    const archive = await fromBufferPromise(bytes, { validateEntrySizes: true });
    if (archive.entryCount > MAX_ENTRIES) throw new InputError(`It holds over ${MAX_ENTRIES} files.`);
    let unpackedBytes = 0;
    for await (const entry of archive.eachEntry()) {
      if (!wanted.test(entry.fileName)) continue;
      unpackedBytes += entry.uncompressedSize;
      if (unpackedBytes > maxBytes) {
        throw new InputError(`It unpacks to more than the limit of ${megabytes(maxBytes)}.`);
      }
      files.set(entry.fileName, await buffer(await archive.openReadStreamPromise(entry)));
    }
  } catch (error) {
    if (error instanceof InputError) throw error;
    throw new InputError(
      'It cannot be unpacked: it is damaged, has a password, or is not what its name says. Open it and save it again.',
    );
  }
  return files;
}
