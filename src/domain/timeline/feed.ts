import * as v from 'valibot';
import { DIRECTIONS, type Direction } from '../../../contract/fields';
import { INCIDENT_TYPES, type IncidentType } from '../../../contract/incidents';
import { type Incident } from '../../../contract/replies/incidents';
import { toMetres } from '../road/chainage';
import { liesOn, type Journey } from '../road/journey';
import { dateInIndia, DAY_MS, HOUR_MS, INDIA_OFFSET_MS, MINUTE_MS } from '../time';
import { isFinal, currentNoteOf, progressOf, rankOf, StatusSchema } from './progress';

const MAX_FEED_ROWS = 2_000;
const NOTE_PREVIEW_LENGTH = 80;
const SAME_INCIDENT_WITHIN_M = 1_000;
const SAME_INCIDENT_WITHIN_MS = 2 * HOUR_MS;

/** The part of a public incident that a list shows, and so the part that is kept. */
export const FeedRowSchema = v.object({
  id: v.string(),
  ref: v.string(),
  type: v.picklist(INCIDENT_TYPES),
  chainageKm: v.optional(v.number()),
  direction: v.optional(v.picklist(DIRECTIONS)),
  status: StatusSchema,
  createdAt: v.number(),
  updatedAt: v.number(),
  note: v.optional(v.string()),
  noteHi: v.optional(v.string()),
});

export type FeedRow = v.InferOutput<typeof FeedRowSchema>;

export interface Feed {
  /** Newest first. */
  rows: FeedRow[];
  /** How many recent ones could not be read. */
  unreadable: number;
  /** When the backend last answered. */
  checkedAt: number;
}

function preview(note: string | undefined): string | undefined {
  if (note === undefined || note.length <= NOTE_PREVIEW_LENGTH) return note;
  const characters = [...note];
  return characters.length <= NOTE_PREVIEW_LENGTH
    ? note
    : `${characters.slice(0, NOTE_PREVIEW_LENGTH - 1).join('')}…`;
}

export function feedRowOf(incident: Incident): FeedRow {
  const { id, ref, type, chainageKm, direction, status } = incident;
  const progress = progressOf(incident);
  const latest = currentNoteOf(progress);
  return {
    id,
    ref,
    type,
    chainageKm,
    direction,
    status,
    createdAt: progress.createdAt!,
    updatedAt: progress.newest.at,
    note: preview(latest?.note),
    noteHi: preview(latest?.noteHi),
  };
}

/**
 * The later of two readings of a row; the known object itself when they agree, so that it is not redrawn.
 * The status decides before the time does, since a backend may stamp one change in the wrong zone.
 */
export function laterRow(known: FeedRow | undefined, heard: FeedRow, now: number): FeedRow {
  if (!known || known === heard) return heard;
  const isOlder = heard.updatedAt < known.updatedAt && known.updatedAt <= now + MINUTE_MS;
  const isRanked = heard.status !== 'UNKNOWN' && known.status !== 'UNKNOWN';
  const stepsOn = isRanked
    ? rankOf(heard.status) - rankOf(known.status)
    : Number(isFinal(heard.status)) - Number(isFinal(known.status));
  if (stepsOn < 0 || (stepsOn === 0 && isOlder)) return known;
  return (Object.keys(heard) as (keyof FeedRow)[]).every((field) => heard[field] === known[field])
    ? known
    : heard;
}

/**
 * Takes a reply into the list, newest first. A known row that it lacks goes, if the reply covers it. The list
 * itself is given back when nothing changed.
 */
export function mergeFeed(
  known: FeedRow[],
  heard: readonly FeedRow[],
  isCovered: (row: FeedRow) => boolean,
  now: number,
): FeedRow[] {
  const unseen = new Map(heard.map((row) => [row.id, row]));
  const rows: FeedRow[] = [];
  let hasChanged = false;
  for (const row of known) {
    const again = unseen.get(row.id);
    const latest = again ? laterRow(row, again, now) : isCovered(row) ? undefined : row;
    unseen.delete(row.id);
    if (latest) rows.push(latest);
    hasChanged ||= latest !== row;
  }
  if (!hasChanged && unseen.size === 0) return known;
  return [...unseen.values(), ...rows].sort((a, b) => b.createdAt - a.createdAt).slice(0, MAX_FEED_ROWS);
}

/** An unknown direction could be either. */
const mayShareDirection = (a?: Direction, b?: Direction): boolean => !a || !b || a === b;

function isOnJourney(row: FeedRow, journey: Journey): boolean {
  if (row.chainageKm === undefined) return false;
  return liesOn(journey, toMetres(row.chainageKm)) && mayShareDirection(row.direction, journey.direction);
}

export interface FeedFilter {
  type?: IncidentType;
  isOpenOnly?: boolean;
  journey?: Journey;
}

export function filterFeed(rows: readonly FeedRow[], { type, isOpenOnly, journey }: FeedFilter): FeedRow[] {
  return rows.filter(
    (row) =>
      (!type || row.type === type) &&
      !(isOpenOnly && isFinal(row.status)) &&
      (!journey || isOnJourney(row, journey)),
  );
}

/** The newest open incident that a report made here and now may be repeating. */
export function alreadyReported(
  rows: readonly FeedRow[],
  here: { chainageM: number; direction?: Direction },
  now: number,
): FeedRow | undefined {
  return rows.find(
    (row) =>
      !isFinal(row.status) &&
      row.chainageKm !== undefined &&
      Math.abs(toMetres(row.chainageKm) - here.chainageM) <= SAME_INCIDENT_WITHIN_M &&
      now - row.createdAt <= SAME_INCIDENT_WITHIN_MS &&
      mayShareDirection(row.direction, here.direction),
  );
}

/** Puts each day's date in India before its first row. */
export function withDayHeadings(rows: readonly FeedRow[]): (FeedRow | string)[] {
  const dayOf = (row: FeedRow | undefined): number =>
    Math.floor(((row?.createdAt ?? NaN) + INDIA_OFFSET_MS) / DAY_MS);
  return rows.flatMap((row, index) =>
    dayOf(row) === dayOf(rows[index - 1]) ? row : [dateInIndia(row.createdAt), row],
  );
}
