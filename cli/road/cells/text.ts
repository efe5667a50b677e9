import { CellError, quoted } from './cell';

const SPREADSHEET_ERROR = /^#(n\/a|name\?|ref!|value!|div\/0!|num!|null!|error!)$/i;

export function readText(text: string): string {
  if (SPREADSHEET_ERROR.test(text)) throw new CellError(`${quoted(text)} is a formula's error, not a value.`);
  return text;
}

export function readHindi(text: string): string {
  // Excel's plain "CSV" writes a question mark for each Devanagari letter.
  if (text.includes('??') && !/\p{Script=Devanagari}/u.test(text)) {
    throw new CellError(`${quoted(text)} has lost its Hindi letters. Save the sheet as "CSV UTF-8".`);
  }
  return readText(text);
}

/** A listing is kept as it is written. The road check says what the app would dial. */
export function readPhone(text: string): string {
  if (/\p{Nd}/u.test(readText(text))) return text.replace(/^(\d+)\.0+$/, '$1');
  throw new CellError(`${quoted(text)} is not a phone number.`);
}
