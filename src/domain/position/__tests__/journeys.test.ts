import { followFix, NO_TRACK } from '../track';
import { journey, line } from './journeys';

const JOURNEYS = Number(process.env.JOURNEYS ?? 200);
const FIXES_TO_NOTICE_A_TURN = 3;

test(`over ${JOURNEYS} random journeys the direction is never wrong, and good fixes give it within two more`, () => {
  const faults = [];
  const counts = { fixes: 0, known: 0, prompt: 0 };
  for (let seed = 1; seed <= JOURNEYS; seed++) {
    const { receiver, fixes } = journey(seed);
    let track = NO_TRACK;
    const fault = fixes.findIndex(({ fix, direction, speed, fixesSinceTurn }, index) => {
      track = followFix(track, { fix, receivedAt: fix.timestamp, steadyMs: fix.timestamp }, line);
      const given = track.here.direction;
      const isDue = receiver.noiseM === 5 && speed > 20 && index === (receiver.gives === 'course' ? 0 : 2);
      counts.fixes += 1;
      counts.known += Number(given === direction);
      counts.prompt += Number(isDue);
      return given ? given !== direction && fixesSinceTurn > FIXES_TO_NOTICE_A_TURN : isDue;
    });
    if (fault >= 0)
      faults.push(`seed ${seed}, fix ${fault}: ${track.here.direction}, ${JSON.stringify(receiver)}`);
  }

  if (process.env.JOURNEYS) console.log({ journeys: JOURNEYS, ...counts, faults: faults.length });
  expect(faults.slice(0, 20)).toEqual([]);
  // "Unknown" is never wrong, so it must not be the usual answer.
  expect(counts.known / counts.fixes).toBeGreaterThan(0.75);
  expect(counts.prompt).toBeGreaterThan(JOURNEYS / 10);
});
