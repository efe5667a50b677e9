// DRIVES=10000 npx jest randomDrives runs the long version.
import { shippedRoad } from '../../../../testing/roads';
import { seededRandom } from '../../../../testing/seededRandom';
import { NOON } from '../../__tests__/support';
import { createRoadLine } from '../../road/roadLine';
import { driver, noticeFor, reportAt } from './driver';

const DRIVES = Number(process.env.DRIVES ?? 300);
const THREE_HOURS_S = 10_800;
const TYPES = ['ACCIDENT', 'BREAKDOWN', 'FIRE', 'OBSTRUCTION', 'ANIMAL', 'OTHER'];

const road = shippedRoad();
const line = createRoadLine(road);

/** What truly happens on one drive: the reports with when the phone hears of them, and the vehicle at each fix. */
function randomStory(seed) {
  const random = seededRandom(seed);
  const between = (low, high) => low + random() * (high - low);
  const oneOf = (...choices) => choices[Math.floor(random() * choices.length)];
  const startKm = between(32, 119);
  const nearbyKm = () => Math.round((startKm + between(-12, 12)) * 1000) / 1000;

  const reports = Array.from({ length: oneOf(2, 6, 12) }, nearbyKm).flatMap((km) =>
    Array.from({ length: oneOf(1, 1, 3) }, (_, witness) => ({
      row: reportAt(Math.round(km * 1000 + witness * between(-300, 300)) / 1000, {
        type: oneOf(...TYPES),
        direction: oneOf('UP', 'DOWN', undefined),
        status: oneOf('SUBMITTED', 'SUBMITTED', 'ACKNOWLEDGED', 'TEAM_DISPATCHED', 'RESOLVED', 'REJECTED'),
        createdAt: NOON - oneOf(0, 0, between(0, 4 * 3_600_000)),
      }),
      heardAt: oneOf(0, between(0, 400)),
      resolvedAt: oneOf(Infinity, Infinity, between(0, 600)),
      isOwn: random() < 0.1,
    })),
  );
  const notices = Array.from({ length: oneOf(0, 1, 2) }, nearbyKm).map((km) =>
    noticeFor(km, km + between(0.5, 4)),
  );

  const [stepS, jitterM, turnsAfterKm] = [oneOf(1, 2, 5), oneOf(0, 5, 15), oneOf(Infinity, between(2, 8))];
  let [km, sign, speedKmh, second, coveredKm] = [startKm, oneOf(1, -1), 90, 0, 0];
  const firstSign = sign;
  const fixes = [];
  while (coveredKm < 12) {
    const isTurning = sign === firstSign && coveredKm > turnsAfterKm;
    if (isTurning) [sign, speedKmh] = [-sign, 30];
    else if (random() < stepS / (speedKmh < 15 ? 40 : 80)) speedKmh = oneOf(0, 6, 40, 80, 100, 130);
    const isAfterTunnel = speedKmh >= 40 && random() < stepS / 900;
    const seconds = isAfterTunnel ? between(20, 60) : stepS;
    second += seconds;
    km += (sign * speedKmh * seconds) / 3600;
    coveredKm += (speedKmh * seconds) / 3600;
    const isRestart = speedKmh >= 40 && random() < stepS / 400;
    fixes.push({
      second,
      km,
      sign,
      speedKmh,
      errorM: between(-jitterM, jitterM),
      isAfterTunnel,
      isRestart,
    });
  }
  const exit = oneOf(
    undefined,
    road.interchanges.find(({ chainageKm }) => Math.abs(chainageKm - startKm) < 9),
  );
  return { reports, notices, fixes, exit };
}

/** Drives it through the app's rules, and gives what was spoken at which fix. */
function run({ reports, notices, fixes, exit }) {
  const ownIds = new Set(reports.filter(({ isOwn }) => isOwn).map(({ row }) => row.id));
  const car = driver({ road, line, trip: { exitId: exit?.id }, notices, ownIds, voiceSeconds: 4 });
  let lastState;
  return fixes.flatMap((fix) => {
    const state = reports.map(({ heardAt, resolvedAt }) =>
      fix.second < heardAt ? 0 : fix.second < resolvedAt ? 1 : 2,
    );
    if (String(state) !== lastState) {
      lastState = String(state);
      const incidents = reports.flatMap(
        ({ row }, index) => [[], row, { ...row, status: 'RESOLVED' }][state[index]],
      );
      car.news = { ...car.news, incidents };
    }
    if (fix.isRestart) car.restart();
    car.second = fix.second;
    car.at(fix.km, fix.sign > 0 ? 'UP' : 'DOWN', fix.speedKmh, fix.errorM);
    return car.spoken.splice(0).map((call) => ({ call, fix }));
  });
}

// The rules, read plainly and from the truth, with none of the app's code.

const metresTo = (km, fix) => (km - fix.km) * 1000 * fix.sign;

function isToBeSpoken({ row, heardAt, resolvedAt, isOwn }, { second, sign }) {
  if (isOwn || second < heardAt || second >= resolvedAt) return false;
  if (row.direction === (sign > 0 ? 'DOWN' : 'UP')) return false;
  if (row.status === 'SUBMITTED') return second + (NOON - row.createdAt) / 1000 < THREE_HOURS_S;
  return row.status === 'ACKNOWLEDGED' || row.status === 'TEAM_DISPATCHED';
}

function placeKmOf(call, fix) {
  if (call.kind === 'incident') return call.atM / 1000;
  if (call.kind === 'plaza') return call.plaza.atM / 1000;
  if (call.kind === 'exit') return call.exit.place.chainageKm;
  if (call.kind === 'notice') return fix.sign > 0 ? call.notice.toChainage : call.notice.fromChainage;
  return undefined;
}

function* falseWarnings({ reports }, spoken) {
  for (const { call, fix } of spoken) {
    const km = placeKmOf(call, fix);
    if (km !== undefined && metresTo(km, fix) <= 0) yield `${call.kind} at km ${km} was behind`;
    if (call.kind !== 'incident') continue;
    if (Math.abs(call.aheadM - metresTo(km, fix)) > 40 || call.aheadM > 3_000)
      yield `wrong distance to km ${km}`;
    if (!reports.some((report) => report.row.chainageKm === km && isToBeSpoken(report, fix)))
      yield `nothing to speak of at km ${km}`;
  }
}

function* repeats(spoken) {
  const isSame = (a, b) => {
    if (a.call.kind !== b.call.kind || a.fix.sign !== b.fix.sign) return false;
    if (a.call.kind === 'notice') return a.call.notice === b.call.notice;
    if (a.call.kind === 'plaza') return a.call.plaza.atM === b.call.plaza.atM;
    // These two are said once from afar and once from near.
    const isSameStage = a.call.aheadM <= 600 === b.call.aheadM <= 600;
    if (a.call.kind === 'incident') return isSameStage && Math.abs(a.call.atM - b.call.atM) <= 500;
    return a.call.kind !== 'exit' || isSameStage;
  };
  for (const [index, each] of spoken.entries())
    if (spoken.slice(0, index).some((earlier) => isSame(earlier, each))) yield `${each.call.kind} said twice`;
}

/** Each hazard that the phone knew of for the whole of the last km before it, with GPS all the way. */
function hazardsMet({ reports, notices, fixes }) {
  const lastKmBefore = (kmFor) =>
    [1, -1].flatMap((sign) => {
      const leg = fixes.filter((fix) => fix.sign === sign);
      const from = leg.findLastIndex((fix) => metresTo(kmFor(sign), fix) >= 1_000);
      const to = leg.findIndex((fix) => metresTo(kmFor(sign), fix) <= 0);
      const approach = leg.slice(from, to + 1);
      return from >= 0 && to > from && !approach.slice(1).some((fix) => fix.isAfterTunnel) ? [approach] : [];
    });
  return [
    ...reports.flatMap((report) =>
      lastKmBefore(() => report.row.chainageKm)
        .filter((approach) => approach.every((fix) => isToBeSpoken(report, fix)))
        .map((approach) => ({ km: report.row.chainageKm, reached: approach.at(-1) })),
    ),
    ...notices.flatMap((notice) =>
      lastKmBefore((sign) => (sign > 0 ? notice.fromChainage : notice.toChainage)).map((approach) => ({
        notice,
        reached: approach.at(-1),
      })),
    ),
  ];
}

function* misses(met, spoken) {
  for (const { km, notice, reached } of met) {
    const isOfIt = (call) =>
      notice ? call.notice === notice : call.kind === 'incident' && Math.abs(call.atM - km * 1000) <= 500.5;
    if (
      !spoken.some(
        ({ call, fix }) => isOfIt(call) && fix.sign === reached.sign && fix.second < reached.second,
      )
    )
      yield `missed ${notice ? 'a notice' : `km ${km}`}`;
  }
}

test(`in ${DRIVES} random drives no known hazard is missed, and nothing is said twice, from behind or for the other side`, () => {
  const faults = [];
  let hazards = 0;
  for (let seed = 1; seed <= DRIVES; seed++) {
    const story = randomStory(seed);
    const [spoken, met] = [run(story), hazardsMet(story)];
    hazards += met.length;
    for (const fault of [...falseWarnings(story, spoken), ...repeats(spoken), ...misses(met, spoken)])
      faults.push(`seed ${seed}: ${fault}`);
  }
  expect(faults.slice(0, 20)).toEqual([]);
  expect(hazards).toBeGreaterThan(DRIVES);
}, 3_600_000);
