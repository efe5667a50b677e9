import type { IncidentType } from '../../../contract/incidents';
import type { Notice } from '../../../contract/notices';
import { metresAhead } from '../road/chainage';
import { noticesInForce, stretchOfNotice } from '../road/notices';
import { HOUR_MS } from '../time';
import type { FeedRow } from '../timeline/feed';
import { isFinal } from '../timeline/progress';
import { lookerAlongRoad, type Placed, type Travel } from './alongRoad';

export const SAME_INCIDENT_M = 500;
const UNCONFIRMED_FOR_MS = 3 * HOUR_MS;
const GRAVEST_FIRST: IncidentType[] = ['FIRE', 'ACCIDENT', 'OBSTRUCTION', 'ANIMAL', 'BREAKDOWN', 'OTHER'];

/** All that the phone has heard from the operator. */
export interface News {
  incidents: readonly FeedRow[];
  /** An incident made before this has not been asked about for so long that it may well be over. */
  trustedSince: number;
  ownIds: ReadonlySet<string>;
  notices: readonly Notice[];
}

/** The reports of one place, at the nearest of them and under the gravest's name. */
export interface IncidentAhead {
  kind: 'incident';
  type: IncidentType;
  /** The control centre has taken it up. */
  isConfirmed: boolean;
  atM: number;
  aheadM: number;
}

export interface NoticeAhead {
  kind: 'notice';
  notice: Notice;
  /** To where it starts. Absent once inside it, and for a notice of the whole road. */
  aheadM?: number;
  /** To where it ends; absent for a notice of the whole road. */
  endsInM?: number;
}

export type Hazard = IncidentAhead | NoticeAhead;

const openAhead = lookerAlongRoad<FeedRow>((row) => !isFinal(row.status));

const isConfirmed = ({ status }: FeedRow): boolean =>
  status === 'ACKNOWLEDGED' || status === 'TEAM_DISPATCHED';

/** Those within `withinM`; or, if there are none, the next one and any that are one with it. */
export function reportsAhead(news: News, travel: Travel, now: number, withinM: number): Placed<FeedRow>[] {
  const found: Placed<FeedRow>[] = [];
  for (const placed of openAhead(news.incidents, travel)) {
    if (found[0] && placed.aheadM > Math.max(withinM, found[0].aheadM + SAME_INCIDENT_M)) break;
    const { direction = travel.direction, createdAt } = placed.item;
    const isLive = isConfirmed(placed.item) || now - createdAt < UNCONFIRMED_FOR_MS;
    if (isLive && direction === travel.direction && createdAt >= news.trustedSince) found.push(placed);
  }
  return found;
}

const rankOf = (row: FeedRow): number => 2 * GRAVEST_FIRST.indexOf(row.type) + Number(!isConfirmed(row));

export function asIncidents(reports: readonly Placed<FeedRow>[]): IncidentAhead[] {
  const places: Placed<FeedRow>[] = [];
  for (const report of reports) {
    const last = places.at(-1);
    if (!last || report.aheadM - last.aheadM > SAME_INCIDENT_M) places.push({ ...report });
    else if (rankOf(report.item) < rankOf(last.item)) last.item = report.item;
  }
  return places.map(({ item, atM, aheadM }) => ({
    kind: 'incident',
    type: item.type,
    isConfirmed: isConfirmed(item),
    atM,
    aheadM,
  }));
}

/** Those that are not yet behind. */
export function noticesAhead(notices: readonly Notice[], travel: Travel, now: number): NoticeAhead[] {
  return noticesInForce(notices, now).flatMap((notice): NoticeAhead | [] => {
    const stretch = stretchOfNotice(notice);
    if (!stretch) return { kind: 'notice', notice };
    const ends = [stretch.lowM, stretch.highM].map((endM) => metresAhead(travel.atM, endM, travel.direction));
    const [startsInM, endsInM] = [Math.min(...ends), Math.max(...ends)];
    if (endsInM <= 0) return [];
    return { kind: 'notice', notice, aheadM: startsInM > 0 ? startsInM : undefined, endsInM };
  });
}
