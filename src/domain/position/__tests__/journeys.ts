import { travel } from '../../__tests__/support';
import { createRoadLine } from '../../road/roadLine';
import { seededRandom } from '../../../../testing/seededRandom';

const ROAD_KM = 120;
const bearingAt = (km) => 200 + 50 * Math.sin(km / 3);
const points = [{ lat: 13, lng: 77.5 }];
for (let step = 0; step < ROAD_KM * 5; step++) points.push(travel(points[step], bearingAt(step / 5), 200));

/** A winding, surveyed road. */
export const line = createRoadLine({
  line: points,
  interchanges: [
    { chainageKm: 0, ...points[0] },
    { chainageKm: ROAD_KM, ...points.at(-1) },
  ],
  plazas: [],
});

const METRES_A_DEGREE = 110_000;
const kmh = (speed) => speed / 3.6;

/** What the vehicle really does, second by second. A turn lasts from braking until it is back up to speed. */
function secondsOf(random) {
  const between = (low, high) => low + random() * (high - low);
  const seconds = [];
  let state = { atM: 60_000, sign: random() < 0.5 ? 1 : -1, speed: 0, isTurning: false, isInTunnel: false };
  const tick = (way = state.sign) => {
    state = { ...state, atM: state.atM + way * state.speed, way };
    seconds.push(state);
  };
  const hold = (count, way) => Array.from({ length: count }, () => tick(way));
  const reach = (speed) => {
    while (state.speed !== speed) {
      state = { ...state, speed: Math.min(Math.max(speed, state.speed - 3), state.speed + 1.2) };
      tick();
    }
  };

  const cruise = () => (reach(kmh(between(60, 130))), hold(between(10, 60)));
  const stop = () => (reach(0), hold(between(5, 120)));
  const jam = () => Array.from({ length: 5 }, () => (reach(kmh(between(0, 25))), hold(between(2, 15))));
  const walk = () => {
    stop();
    const count = between(30, 150);
    for (const way of [-state.sign, state.sign]) {
      state = { ...state, speed: between(1, 1.7) };
      hold(count, way);
    }
    state = { ...state, speed: 0 };
  };
  const turn = () => {
    state = { ...state, isTurning: true };
    reach(2);
    hold(between(3, 10), 0);
    state = { ...state, sign: -state.sign };
    reach(kmh(between(70, 110)));
    state = { ...state, isTurning: false };
    hold(between(5, 30));
  };
  const tunnel = () => {
    state = { ...state, isInTunnel: true };
    [cruise, cruise, stop, turn][Math.floor(random() * 4)]();
    state = { ...state, isInTunnel: false };
  };

  state.speed = random() < 0.8 ? kmh(between(80, 130)) : 0;
  hold(25);
  const moves = [cruise, cruise, stop, jam, walk, turn, tunnel];
  for (let move = 0; move < 7; move++) moves[Math.floor(random() * moves.length)]();
  return seconds;
}

/** A random journey as one receiver sees it: each fix, beside the truth. The same for the same seed. */
export function journey(seed) {
  const random = seededRandom(seed);
  const oneOf = (choices) => choices[Math.floor(random() * choices.length)];
  const receiver = {
    noiseM: oneOf([5, 5, 10, 20, 35, 50]),
    everyS: oneOf([1, 1, 2, 5, 10]),
    gives: oneOf(['course', 'course', 'speed', 'nothing', 'zero']),
  };
  const saysSpeed = receiver.gives === 'course' || receiver.gives === 'speed';

  let fixesSinceTurn = Infinity;
  const fixes = secondsOf(random).flatMap((truth, second) => {
    if (truth.isTurning) fixesSinceTurn = 0;
    if (truth.isInTunnel || second % receiver.everyS !== 0) return [];
    if (!truth.isTurning) fixesSinceTurn += 1;
    // Anywhere within the stated accuracy, with no likeness to the last fix's error.
    const [errorM, angle] = [receiver.noiseM * Math.sqrt(random()), random() * 2 * Math.PI];
    const { lat, lng } = line.pointAt(truth.atM);
    const course = bearingAt(truth.atM / 1000) + (truth.way < 0 ? 180 : 0) + (random() - 0.5) * 30;
    const fix = {
      lat: lat + (errorM * Math.cos(angle)) / METRES_A_DEGREE,
      lng: lng + (errorM * Math.sin(angle)) / METRES_A_DEGREE,
      accuracyM: receiver.noiseM,
      speedMps: saysSpeed ? Math.max(0, truth.speed + random() - 0.5) : receiver.gives === 'zero' ? 0 : null,
      courseDeg: receiver.gives === 'course' ? (truth.speed < 1 ? random() * 360 : course % 360) : null,
      timestamp: 1_780_000_000_000 + second * 1000,
    };
    return { fix, direction: truth.sign > 0 ? 'UP' : 'DOWN', speed: truth.speed, fixesSinceTurn };
  });
  return { receiver, fixes };
}
