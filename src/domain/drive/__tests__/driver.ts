import { shippedRoad } from '../../../../testing/roads';
import { followFix, NO_TRACK } from '../../position/track';
import { createRoadLine } from '../../road/roadLine';
import { NOON } from '../../__tests__/support';
import { newDrive } from '../drive';
import { havingSaid, lookAhead } from '../outlook';
import { moveTo } from '../progress';

let nextId = 0;

export const reportAt = (chainageKm, fields = {}) => ({
  id: `i${nextId++}`,
  type: 'ACCIDENT',
  status: 'SUBMITTED',
  direction: 'UP',
  chainageKm,
  createdAt: NOON,
  ...fields,
});

export const noticeFor = (fromChainage, toChainage, fields = {}) => ({
  id: `n${nextId++}`,
  title: 'Lane closed',
  body: '',
  fromChainage,
  toChainage,
  validUntil: '2099-01-01T00:00:00Z',
  ...fields,
});

/** A drive on raw fixes, through the app's own position rules, with a voice that says one thing in `voiceSeconds`. */
export function driver({
  road = shippedRoad(),
  line = createRoadLine(road),
  trip = {},
  voiceSeconds = 0,
  ...heard
} = {}) {
  let track = NO_TRACK;
  let progress;
  let voiceFreeAt = 0;

  const look = (here) =>
    lookAhead({
      drive: self.drive,
      road,
      amenities: road.amenities,
      news: self.news,
      here,
      progress,
      now: NOON + self.second * 1000,
      phoneTime: NOON + self.second * 1000,
    });

  const self = {
    drive: newDrive({ vehicleClass: 'CAR', ...trip }, NOON),
    news: { incidents: [], notices: [], ownIds: new Set(), trustedSince: -Infinity, ...heard },
    second: 0,
    km: undefined,
    outlook: undefined,
    ending: undefined,
    /** Each call, with the true `km` and the `second` at which it was spoken. */
    spoken: [],

    fix(fix) {
      const time = NOON + self.second * 1000;
      track = followFix(
        track,
        { fix: { accuracyM: 8, timestamp: time, ...fix }, receivedAt: time, steadyMs: time },
        line,
      );
      const { here } = track;
      const { next, ...moved } = moveTo(here, road, self.drive, progress);
      progress = moved.progress;
      if (typeof next === 'string') return void (self.ending ??= next);
      self.drive = next;
      for (
        self.outlook = look(here);
        self.outlook.calls[0] && self.second >= voiceFreeAt;
        self.outlook = look(here)
      ) {
        const [call] = self.outlook.calls;
        self.spoken.push({ ...call, km: self.km, second: self.second });
        self.drive = havingSaid(self.drive, call);
        voiceFreeAt = self.second + voiceSeconds;
      }
    },

    /** `errorM` is how far along the road the fix is from the truth. */
    at(km, direction = 'UP', speedKmh = 90, errorM = 0) {
      self.km = km;
      const point = line.pointAt(km * 1000 + errorM);
      const courseDeg = (line.snap(point).bearing + (direction === 'UP' ? 360 : 540)) % 360;
      self.fix({ ...point, speedMps: speedKmh / 3.6, courseDeg });
      return self;
    },

    to(km, speedKmh = 90, jitter = () => 0) {
      const sign = Math.sign(km - self.km);
      while (sign * (km - self.km) > 1e-9) {
        self.second += 1;
        self.at(self.km + (sign * speedKmh) / 3600, sign > 0 ? 'UP' : 'DOWN', speedKmh, jitter());
      }
      return self;
    },

    /** All that is not stored is lost. */
    restart() {
      [track, progress, self.drive] = [NO_TRACK, undefined, JSON.parse(JSON.stringify(self.drive))];
      return self;
    },

    withoutGps: () => look(undefined),

    /** "incident 3000", for each call but the opening one. */
    said: () =>
      self.spoken
        .filter(({ kind }) => kind !== 'begun')
        .map(({ kind, aheadM }) =>
          aheadM === undefined ? kind : `${kind} ${Math.round(aheadM / 100) * 100}`,
        ),
  };
  return self;
}
