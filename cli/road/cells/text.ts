import { CellError, plainFigures, quoted } from './cell';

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

export function readPhone(text: string): string {
  const phone = plainFigures(text).replace(/^(\d+)\.0+$/, '$1');
  const digits = phone.replace(/\D/g, '').length;
  if (/^\(?\+?[\d ()-]+$/.test(phone) && digits >= 3 && digits <= 15) return phone;
  throw new CellError(`${quoted(text)} is not one phone number.`);
}
