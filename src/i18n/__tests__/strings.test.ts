import { LANGUAGES, translatorFor } from '..';
import { en } from '../en';
import { hi } from '../hi';

const flatten = (strings, path = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

const placeholders = (strings) =>
  Object.fromEntries(flatten(strings).map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]));

test('neither language lacks a key or a placeholder', () => {
  expect(placeholders(hi)).toEqual(placeholders(en));
});

test('no Hindi string is left in English', () => {
  const notHindi = flatten(hi).filter(([, text]) => !/[\u0900-\u097f]/.test(text));
  expect(notHindi.map(([key]) => key).sort()).toEqual([
    'common.datePattern',
    'report.photos.count',
    'sos.button',
  ]);
});

test('drivers are never shown the road’s own jargon', () => {
  expect(
    flatten(en).filter(([, text]) => /chainage/i.test(text) || /\b(UP|DOWN|LHS|RHS)\b/.test(text)),
  ).toEqual([]);
});

test('a name that looks like markup is shown as it is', () => {
  const place = '<b>$t(sos.title) {{x}} $& A/B</b>';
  expect(translatorFor('en')('road.towards', { place })).toBe(`towards ${place}`);
});

test.each(LANGUAGES)('every string in %s is worded with its values, whatever they are called', (language) => {
  const t = translatorFor(language);
  for (const [key, text] of flatten({ en, hi }[language])) {
    const names = [...text.matchAll(/{{(\w+)}}/g)].map(([, name]) => name);
    const values = Object.fromEntries(names.map((name) => [name, `<${name}>`]));
    if (/_(one|other)$/.test(key)) values.count = key.endsWith('_one') ? 1 : 2;
    expect(t(key.replace(/_(one|other)$/, ''), values)).toBe(
      text.replace(/{{(\w+)}}/g, (_, name) => values[name]),
    );
  }
});
