import dayjs from 'dayjs';
import 'dayjs/locale/hi';
import utc from 'dayjs/plugin/utc';
import { dateInIndia, DAY_MS, HOUR_MS, INDIA_OFFSET_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { translatorFor, type Language } from '@/i18n';
import type { Translate } from '@/i18n/Translate';

dayjs.extend(utc);

export const UNITS = ['km', 'miles'] as const;
export type Units = (typeof UNITS)[number];

export const METRES_IN = { km: 1000, miles: 1609.344 };

export interface Format {
  language: Language;
  units: Units;
  t: Translate;
  /** Server text, in Hindi where it has a Hindi twin. */
  inLanguage: <Text extends string | undefined>(english: Text, hindi: string | undefined) => Text | string;
  name: (named: { name: string; nameHi?: string }) => string;
  distance: (metres: number) => string;
  /** A km stone, which stays in km whatever the units. */
  marker: (chainageM: number) => string;
  speed: (kmh: number) => string;
  /** A speed to stand beside its limit: rounding to miles never hides that it is over, or makes it so. */
  speedBeside: (kmh: number, limitKmh: number | undefined) => string;
  minutes: (minutes: number) => string;
  rupees: (amount: number) => string;
  /** From YYYY-MM-DD. */
  date: (date: string) => string;
  /** "Today", "Yesterday" or the date, in India. */
  day: (time: number, now: number) => string;
  /** The time in India, with the day unless that is today. */
  when: (time: number, now: number) => string;
  clock: (time: number) => string;
  duration: (ms: number) => string;
  ago: (time: number, now: number) => string;
  /** Like `ago`, but in seconds under a minute, in which a vehicle covers over a km. */
  agoExactly: (time: number, now: number) => string;
}

const tenths = (metres: number, units: Units): string =>
  (Math.round((metres * 10) / METRES_IN[units]) / 10).toFixed(1);

function createFormat(language: Language, units: Units): Format {
  const t = translatorFor(language);
  const inUnits = (kmh: number): number => Math.round((kmh * 1000) / METRES_IN[units]);
  const inIndia = (time: number): dayjs.Dayjs => dayjs.utc(time + INDIA_OFFSET_MS).locale(language);
  const inLanguage: Format['inLanguage'] = (english, hindi) => (language === 'hi' && hindi ? hindi : english);
  const date: Format['date'] = (text) => dayjs.utc(text).locale(language).format(t('common.datePattern'));
  const clock: Format['clock'] = (time) => inIndia(time).format('HH:mm');

  const day: Format['day'] = (time, now) => {
    const calendarDate = dateInIndia(time);
    if (calendarDate === dateInIndia(now)) return t('common.today');
    return calendarDate === dateInIndia(now - DAY_MS) ? t('common.yesterday') : date(calendarDate);
  };

  const duration: Format['duration'] = (ms) => {
    if (ms < MINUTE_MS) return t('common.underAMinute');
    if (ms >= DAY_MS) return t('common.days', { count: Math.floor(ms / DAY_MS) });
    const minutes = Math.floor((ms % HOUR_MS) / MINUTE_MS);
    const hours = Math.floor(ms / HOUR_MS);
    return [hours && t('common.hours', { hours }), minutes && t('common.minutes', { minutes })]
      .filter(Boolean)
      .join(' ');
  };

  return {
    language,
    units,
    t,
    inLanguage,
    name: ({ name, nameHi }) => inLanguage(name, nameHi),
    distance: (metres) => t(`common.distance.${units}`, { value: tenths(metres, units) }),
    marker: (chainageM) => t('road.marker', { km: tenths(chainageM, 'km') }),
    speed: (kmh) => t(`common.speed.${units}`, { value: inUnits(kmh) }),
    speedBeside(kmh, limitKmh = Infinity) {
      const value = kmh > limitKmh ? Math.max(inUnits(kmh), inUnits(limitKmh) + 1) : inUnits(kmh);
      return t(`common.speed.${units}`, { value });
    },
    minutes: (minutes) => t('common.minutes', { minutes }),
    // Indian grouping: the last three digits, then pairs.
    rupees: (amount) => `₹${String(Math.round(amount)).replace(/\d(?=(\d\d)+\d$)/g, '$&,')}`,
    date,
    day,
    when: (time, now) =>
      dateInIndia(time) === dateInIndia(now) ? clock(time) : `${day(time, now)}, ${clock(time)}`,
    clock,
    duration,
    agoExactly: (time, now) =>
      t('common.ago', {
        duration:
          now - time < MINUTE_MS
            ? t('common.seconds', { seconds: Math.max(1, Math.round((now - time) / SECOND_MS / 10)) * 10 })
            : duration(now - time),
      }),
    ago: (time, now) =>
      now - time < MINUTE_MS ? t('common.justNow') : t('common.ago', { duration: duration(now - time) }),
  };
}

const formats = new Map<string, Format>();

/** The same object for the same choices, so that it can be selected from a store. */
export function formatFor(language: Language, units: Units): Format {
  const key = `${language} ${units}`;
  if (!formats.has(key)) formats.set(key, createFormat(language, units));
  return formats.get(key)!;
}
