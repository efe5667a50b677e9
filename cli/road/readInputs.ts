import { readFileSync, statSync } from 'node:fs';
import type { LatLng } from '../../contract/fields';
import { failureReason } from './fileFailure';
import { InputError, type ImportLog } from './importLog';
import { parseLine } from './lineFile';
import { readSheet, type Sheet } from './sheets/readSheet';
import { megabytes } from './words';

const MAX_SHEET_BYTES = 5_000_000;

export interface Inputs {
  sheets: Sheet[];
  /** A sheet that cannot be read could be of any kind. */
  hasUnreadSheet: boolean;
  line?: { file: string; points: LatLng[] };
}

function readText(file: string): string {
  try {
    const { size } = statSync(file);
    if (size > MAX_SHEET_BYTES) {
      throw new InputError(
        `The file is ${megabytes(size)}, over the limit of ${megabytes(MAX_SHEET_BYTES)}.`,
      );
    }
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file));
  } catch (error) {
    if (error instanceof InputError) throw error;
    if ((error as NodeJS.ErrnoException).code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
      throw new InputError('This is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8".');
    }
    throw new InputError(`Cannot read it: ${failureReason(error)}.`);
  }
}

/** Reads every file that it can, and logs why it cannot read the others. */
export function readInputs(files: string[], log: ImportLog): Inputs {
  const inputs: Inputs = { sheets: [], hasUnreadSheet: false };
  for (const file of files) {
    const isSheet = !/\.(geo)?json$/i.test(file);
    try {
      const text = readText(file);
      if (isSheet) inputs.sheets.push(readSheet(file, text, log));
      else if (inputs.line)
        throw new InputError(`A road has one line, and ${inputs.line.file} already gives it.`);
      else inputs.line = { file, points: parseLine(text) };
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      inputs.hasUnreadSheet ||= isSheet;
      log.errors.push({ source: { file, row: error.row }, message: error.message });
    }
  }
  return inputs;
}
