import { palettes, tones } from '../tokens';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

const on = (colors, grounds) => colors.flatMap((color) => grounds.map((ground) => [color, ground]));

const TEXT = [
  ...on(['text', 'secondary', 'muted', 'accent', 'danger', 'warning'], ['page', 'card', 'field']),
  ...on(['text', 'secondary'], ['accentTint']),
  ...on(['heroText', 'heroLabel', 'heroDanger'], ['hero', 'heroTile']),
  ...Object.values(tones).map(({ text, tint }) => [text, tint]),
  ['accentText', 'accent'],
  ['sosText', 'sos'],
  ['signText', 'sign'],
];
const SHAPES = [...on(['outline', 'accent', 'sos'], ['page', 'card']), ['sos', 'hero']];

describe.each(Object.entries(palettes))('WCAG AA by %s', (_name, palette) => {
  const below = (pairs, least) =>
    pairs.filter(([color, ground]) => contrast(palette[color], palette[ground]) < least);

  test('text reaches 4.5', () => expect(below(TEXT, 4.5)).toEqual([]));

  test('outlines and marks reach 3', () => expect(below(SHAPES, 3)).toEqual([]));
});
