import { readFileSync, statSync } from 'node:fs';
import { failureReason } from '../fileFailure';
import { InputError } from '../importLog';
import { megabytes } from '../words';

export const MAX_FILE_BYTES = 5_000_000;

export function readBytes(file: string): Buffer {
  try {
    const { size } = statSync(file);
    if (size <= MAX_FILE_BYTES) return readFileSync(file);
    throw new InputError(`The file is ${megabytes(size)}, over the limit of ${megabytes(MAX_FILE_BYTES)}.`);
  } catch (error) {
    throw error instanceof InputError ? error : new InputError(`Cannot read it: ${failureReason(error)}.`);
  }
}

export function toText(bytes: Uint8Array, remedy = 'Save it as UTF-8.'): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InputError(`This is not UTF-8 text. ${remedy}`);
  }
}

/** Counts without keeping the matches, so that input can be refused before it costs any memory. */
export function hasOver(most: number, pattern: RegExp, text: string): boolean {
  let count = 0;
  const matches = text.matchAll(pattern);
  while (count <= most && !matches.next().done) count++;
  return count > most;
}
