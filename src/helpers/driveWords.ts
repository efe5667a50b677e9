import type { Notice } from '@contract/notices';
import type { Subject } from '@/domain/drive/calls';
import type { IncidentAhead } from '@/domain/drive/hazards';
import { METRES_IN, type Format } from './format';
import { shortName } from './placeWords';

const METRES_IN_SMALL_UNIT = { km: 1, miles: 0.9144 };
/** Under this many of the large unit, a distance is said in the small one. */
const SMALL_UNDER = { km: 0.95, miles: 0.45 };
/** A longer title would hold up the warnings behind it. The Alerts tab has it whole. */
const SPOKEN_TITLE_WORDS = 14;

/** Rounded as a passenger would say it: "600 metres", "one and a half kilometres", "14 kilometres". */
export function spokenDistance(metres: number, { t, units }: Format): string {
  const large = metres / METRES_IN[units];
  if (large < SMALL_UNDER[units]) {
    const value = Math.max(Math.round(metres / METRES_IN_SMALL_UNIT[units] / 100) * 100, 50);
    return t(`drive.say.${units}.small`, { value });
  }
  const value = large < 3 ? Math.round(large * 2) / 2 : Math.round(large);
  if (value <= 1) return t(value === 1 ? `drive.say.${units}.one` : 'drive.say.halfAMile');
  // Hindi has words of its own for these two, and a voice would read "1.5" digit by digit.
  const halves = value === 1.5 ? t('drive.say.oneAndAHalf') : t('drive.say.twoAndAHalf');
  return t(`drive.say.${units}.many`, { value: Number.isInteger(value) ? value : halves });
}

export function incidentName(
  { type, isConfirmed }: Pick<IncidentAhead, 'type' | 'isConfirmed'>,
  { t }: Format,
): string {
  const what = t(`drive.incident.${type}`);
  return isConfirmed ? what : t('drive.reported', { what });
}

export const noticeTitle = ({ title, titleHi, body, bodyHi }: Notice, { inLanguage }: Format): string =>
  inLanguage(title, titleHi).trim() || inLanguage(body, bodyHi).trim();

const spokenTitle = (notice: Notice, format: Format): string =>
  noticeTitle(notice, format)
    .split(/\s+/)
    .slice(0, SPOKEN_TITLE_WORDS)
    .join(' ')
    .replace(/[.।!,]+$/, '');

function sentences(subject: Subject, format: Format): (string | undefined)[] {
  const { t } = format;
  const far = (metres: number): string => spokenDistance(metres, format);
  const rupees = (amount: number): string => t('drive.say.rupees', { amount });
  const toll = (fare?: number): string | undefined =>
    fare ? t('drive.say.fare', { fare: rupees(fare) }) : undefined;

  switch (subject.kind) {
    case 'begun':
      return [t('drive.say.begun')];
    case 'entry':
      return [
        t('drive.say.entry', { place: shortName(subject.place, format), distance: far(subject.distanceM) }),
      ];
    case 'incident':
      return [
        t('drive.say.incident', { what: incidentName(subject, format), distance: far(subject.aheadM) }),
      ];
    case 'notice': {
      const title = spokenTitle(subject.notice, format);
      if (subject.aheadM === undefined) return [t('drive.say.noticeHere', { title })];
      return [t('drive.say.notice', { title, distance: far(subject.aheadM) })];
    }
    case 'exit': {
      const distance = far(subject.aheadM);
      if (subject.isNow)
        return [t('drive.say.exitNow', { place: shortName(subject.exit.place, format), distance })];
      return [
        t('drive.say.exit', { place: shortName(subject.exit.place, format), distance }),
        toll(subject.exit.fare),
      ];
    }
    case 'missedExit': {
      const { next, toll: due } = subject;
      return [
        t('drive.say.missedExit'),
        next &&
          t('drive.say.nextExit', { place: shortName(next.place, format), distance: far(next.aheadM!) }),
        due
          ? t('drive.say.tollThere', { fare: rupees(due) })
          : due === 0
            ? t('drive.say.noTollThere')
            : undefined,
      ];
    }
    case 'plaza':
      return [
        t('drive.say.plaza', {
          place: shortName(subject.plaza.place, format),
          distance: far(subject.aheadM),
        }),
        toll(subject.plaza.fare),
      ];
    case 'limit':
      return [
        t('drive.say.limit', { limit: Math.round((subject.limitKmh * 1000) / METRES_IN[format.units]) }),
      ];
  }
}

/** Only our own phrases and the operator's words: never anything that a reporter typed. */
export const sentenceFor = (subject: Subject, format: Format): string =>
  sentences(subject, format).filter(Boolean).join(' ');
