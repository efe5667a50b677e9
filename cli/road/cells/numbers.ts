import { CellError, plainFigures, quoted } from './cell';

/** India's longest highway ends short of this, so a larger figure is in metres. */
export const MAX_KM = 4_200;
const MAX_SPEED_KMH = 200;
const MAX_RUPEES = 10_000_000;

const DECIMAL = /^-?\d+([.,]\d+)?$/;
const decimal = (figure: string): number => Number(figure.replace(',', '.')) + 0;

const RUPEE_SIGNS = /^(₹|rs\.?|inr|रु\.?) ?| ?(\/ ?[-=]|₹|rs\.?|inr)$/g;
/** Plain, or grouped the Indian or the Western way. A comma before one or two last digits marks paise. */
const AMOUNT = /^(\d+|[1-9]\d?(?:[, ]\d\d)*[, ]\d{3}|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d+)|,(\d\d?))?$/;

export function readRupees(text: string): number {
  const figure = plainFigures(text).replace(RUPEE_SIGNS, '');
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(figure)) {
    throw new CellError(
      `${quoted(text)} could be ${figure.replace('.', '')} or ${Number(figure)}. Write whole rupees, or two decimals.`,
    );
  }
  const [, whole, afterPoint, afterComma] = AMOUNT.exec(figure) ?? [];
  const amount = whole ? Number(`${whole.replace(/[, ]/g, '')}.${afterPoint ?? afterComma ?? 0}`) : NaN;
  if (amount <= MAX_RUPEES) return amount;
  if (amount > MAX_RUPEES) throw new CellError(`${quoted(text)} is over ₹1 crore, which is not a toll.`);
  throw new CellError(
    `${quoted(text)} is not an amount in rupees. Write one figure, such as 180, or 0 if free.`,
  );
}

const KM_WORDS = /^(ch(ainage)?[.:]? ?)?(km[.:]? ?)?| ?kms?\.?$/g;

export function readKm(text: string): number {
  const figure = plainFigures(text)
    .replace(KM_WORDS, '')
    .replace(/^(-?\d+) ?[+/] ?(\d{3})(?:\.(\d+))?$/, '$1.$2$3');
  if (/^[1-4],\d{3}$/.test(figure)) {
    throw new CellError(
      `${quoted(text)} could be km ${figure.replace(',', '')} or km ${decimal(figure)}. Write it without the comma.`,
    );
  }
  if (!DECIMAL.test(figure)) throw new CellError(`${quoted(text)} is not a km. Write 23.9 or 23+900.`);
  const km = decimal(figure);
  if (Math.abs(km) > MAX_KM)
    throw new CellError(`${quoted(text)} looks like metres. Write km, as 23.9 or 23+900.`);
  return km;
}

const DEGREES =
  /^(-?\d+(?:[.,]\d+)?) ?(?:[°º] ?(?:([0-5]?\d(?:\.\d+)?) ?['′’] ?(?:([0-5]?\d(?:\.\d+)?) ?["″”] ?)?)?)?([ne])?$/;

const degreesReader =
  (name: string, hemisphere: 'n' | 'e', max: number, example: number) =>
  (text: string): number => {
    const [, whole = 'NaN', minutes, seconds = 0, letter = hemisphere] =
      DEGREES.exec(plainFigures(text)) ?? [];
    const degrees = minutes
      ? Number((decimal(whole) + Number(minutes) / 60 + Number(seconds) / 3600).toFixed(7))
      : decimal(whole);
    if (letter === hemisphere && Math.abs(degrees) <= max) return degrees;
    throw new CellError(`${quoted(text)} is not a ${name}. Write degrees, such as ${example}.`);
  };

export const readLatitude = degreesReader('latitude', 'n', 90, 12.8597);
export const readLongitude = degreesReader('longitude', 'e', 180, 77.4311);

export function readSpeed(text: string): number {
  const figure = plainFigures(text).replace(/ ?(km\/hr?|kmph|kph)$/, '');
  const speed = DECIMAL.test(figure) ? decimal(figure) : NaN;
  if (speed > 0 && speed <= MAX_SPEED_KMH) return speed;
  throw new CellError(`${quoted(text)} is not a speed in km/h, above 0 and up to ${MAX_SPEED_KMH}.`);
}

export const wholeNumberFrom =
  (least: number) =>
  (text: string): number => {
    const figure = plainFigures(text);
    if (/^\d{1,9}([.,]0{0,2})?$/.test(figure) && decimal(figure) >= least) return decimal(figure);
    throw new CellError(`${quoted(text)} is not a whole number of ${least} or more.`);
  };
