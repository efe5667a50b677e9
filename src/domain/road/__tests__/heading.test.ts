import fc from 'fast-check';
import { holds } from '../../__tests__/support';
import { MINUTE_MS, SECOND_MS } from '../../time';
import { followHeading } from '../heading';

/** The direction after each sighting. They come a second apart, but for a silence before the one at `silence.before`. */
function directions(chainages, silence = { before: 0, ms: 0 }) {
  let heading;
  return chainages.map((chainageM, index) => {
    const at = index * SECOND_MS + (index >= silence.before ? silence.ms : 0);
    heading = followHeading(heading, { chainageM, at });
    return heading.direction;
  });
}

const drive = (fromM, stepM, count) => Array.from({ length: count }, (_, index) => fromM + index * stepM);

test('it is unknown until the chainage has changed by 100 m', () => {
  expect(directions([0, 99])).toEqual([undefined, undefined]);
  expect(directions([0, 100])).toEqual([undefined, 'UP']);
  expect(directions(drive(5_000, -30, 6))).toEqual([...Array(5).fill(undefined), 'DOWN']);
});

test('GPS drift at a standstill gives no direction, and does not change a known one', () => {
  holds(
    fc.property(fc.array(fc.integer({ min: -45, max: 45 }), { minLength: 1, maxLength: 60 }), (drift) => {
      expect(directions(drift).filter(Boolean)).toEqual([]);
      expect(directions([...drive(-600, 30, 20), ...drift]).pop()).toBe('UP');
    }),
  );
});

test('turning round is noticed within 300 m', () => {
  expect(directions([...drive(0, 30, 20), ...drive(570, -30, 10)]).pop()).toBe('DOWN');
});

test('S3: one wild fix after a tunnel, short or long, never reverses it', () => {
  const tunnelMs = fc.constantFrom(20 * SECOND_MS, 2 * MINUTE_MS, 6 * MINUTE_MS);
  const stepM = fc.integer({ min: 15, max: 150 });
  holds(
    fc.property(
      tunnelMs,
      stepM,
      fc.nat(2),
      fc.integer({ min: -5_000, max: 5_000 }),
      (ms, step, wildAt, errorM) => {
        const after = drive(10_000, step, 20).map(
          (chainageM, index) => chainageM + (index === wildAt ? errorM : 0),
        );
        const seen = directions([...drive(5_000, step, 12), ...after], { before: 12, ms });
        expect(seen).not.toContain('DOWN');
        expect(seen.pop()).toBe('UP');
      },
    ),
  );
});

test('after a long silence it is unknown again, and a vehicle that turned round is followed', () => {
  const seen = directions([...drive(0, 150, 4), ...drive(9_000, -150, 3)], { before: 4, ms: 10 * MINUTE_MS });
  expect(seen.slice(3)).toEqual(['UP', undefined, undefined, 'DOWN']);
});
