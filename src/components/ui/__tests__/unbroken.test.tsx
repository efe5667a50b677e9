import { render, screen } from '@testing-library/react-native';
import { formatFor, UNITS } from '@/helpers/format';
import { LANGUAGES } from '@/i18n';
import { Text } from '../Text';
import { wholeParts } from '../wholeParts';

const keptWhole = (text) => wholeParts(text)?.filter((_, index) => index % 2);

test.each(LANGUAGES.flatMap((language) => UNITS.map((units) => [language, units])))(
  'every kind of figure in %s and %s stays with its unit',
  (language, units) => {
    const { distance, marker, speed, minutes, duration, t } = formatFor(language, units);
    const figures = [
      distance(116_600),
      marker(84_300),
      speed(120),
      minutes(89),
      duration(7_200_000),
      duration(86_400_000),
      duration(3 * 86_400_000),
      t('common.seconds', { seconds: 40 }),
    ];
    expect(keptWhole(figures.join(', '))).toEqual(figures);
  },
);

test('references stay whole, and ordinary words are left alone', () => {
  expect(keptWhole('Quote EX-000123 or NH275/2026/42.')).toEqual(['EX-000123', 'NH275/2026/42']);
  expect(keptWhole('2 men in a Car/Jeep/Van, call-back soon')).toBeUndefined();
});

test('a sentence gets joiners, and neither a lone figure nor text that can be copied does', () => {
  render(
    <>
      <Text testID="text">EX-1 at 90 km/h</Text>
      <Text testID="text">90 km/h</Text>
      <Text testID="text" selectable>
        EX-1 at km 84.3
      </Text>
    </>,
  );
  expect(screen.getAllByTestId('text').map(({ props }) => props.children)).toEqual([
    'EX-\u20601 at 90\u00a0km/\u2060h',
    '90 km/h',
    'EX-1 at km 84.3',
  ]);
});
