const UNIT = 'km/h|km|mph|mi|min|m|h|s|days?|(?:किमी|मील)(?:/घं)?|मीटर|मिनट|सेकंड|घं\\.|दिन';
const FIGURE = '\\d+(?:\\.\\d+)?';
const MARKER = `(?:\\bkm|किमी) ${FIGURE}`;
const MEASURE = `${FIGURE} (?:${UNIT})(?![A-Za-z\\u0900-\\u0963])`;
/** Such as EX-000123 or NH275/2026/42. */
const REFERENCE = '\\b[A-Z\\d]{1,12}(?:[-/][A-Za-z\\d]{1,12}){1,4}\\b';
const WHOLE = new RegExp(`(${MARKER}|${MEASURE}|${REFERENCE})`);

/**
 * Splits a sentence so that each odd part is one that a line must not end in: a km marker, a figure with its
 * unit, or a reference. Undefined if it has none, or is nothing else and so has the line to itself.
 */
export function wholeParts(text: unknown): string[] | undefined {
  if (typeof text !== 'string') return undefined;
  const parts = text.split(WHOLE);
  return parts.length === 1 || parts[1] === text ? undefined : parts;
}
