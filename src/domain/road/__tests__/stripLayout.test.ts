import fc from 'fast-check';
import { holds } from '../../__tests__/support';
import { layOutStrip } from '../stripLayout';

const ROUNDING = 1e-6;

test('labels never overlap or leave the strip, however many and however bunched', () => {
  const share = fc.oneof(
    fc.constantFrom(0, 0.5, 1),
    fc.nat(1_000).map((part) => part / 1_000),
  );
  const label = fc.record({ share, height: fc.integer({ min: 16, max: 140 }) });
  holds(
    fc.property(fc.array(label, { maxLength: 60, size: 'max' }), (unordered) => {
      const labels = [...unordered].sort((a, b) => a.share - b.share);
      const { tops, height } = layOutStrip(labels);
      const bottoms = [0, ...labels.map((each, index) => tops[index] + each.height)];
      const gaps = [...tops, height].map((top, index) => top - bottoms[index]);
      expect(Math.min(...gaps)).toBeGreaterThan(-ROUNDING);
    }),
  );
});

test('labels with room sit level with their stops', () => {
  const shares = [0, 0.45, 1];
  const { tops, trackTop, trackBottom } = layOutStrip(shares.map((share) => ({ share, height: 40 })));
  expect(tops.map((top) => top + 20)).toEqual(
    shares.map((share) => trackTop + share * (trackBottom - trackTop)),
  );
});
