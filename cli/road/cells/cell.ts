export type CellValue = string | number | boolean;

/** What is wrong with one cell. Whoever reads the sheet adds the file, row and column. */
export class CellError extends Error {}

/** The cell names a real kind of thing that the app does not show. Its row is left out. */
export class NoPlaceError extends Error {}

/** Every value is one line of text, so line breaks, odd spaces and control characters count as one space. */
export const oneLine = (text: string): string => text.replace(/[\s\p{Cc}\u200B]+/gu, ' ').trim();

const QUOTED_LENGTH = 60;

/** A cell's text, short and on one line, for a message. */
export function quoted(text: string): string {
  const line = oneLine(text);
  return `"${line.length > QUOTED_LENGTH ? `${line.slice(0, QUOTED_LENGTH)}…` : line}"`;
}

/** Letters and digits alone, so that case, spacing and punctuation do not matter. */
export const spelling = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

const DEVANAGARI_ZERO = 0x966;

/** Lower case, with plain dashes and digits. */
export const plainFigures = (text: string): string =>
  text
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/[\p{Pd}−]/gu, '-')
    .toLowerCase();
