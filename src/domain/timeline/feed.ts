import * as v from 'valibot';
import { DIRECTIONS, type Direction } from '../../../contract/fields';
import {
  INCIDENT_TYPES,
  SERVER_STATUSES,
  type Incident,
  type IncidentType,
} from '../../../contract/incidents';
import { toMetres } from '../road/chainage';
import { liesOn, type Journey } from '../road/journey';
import { dateInIndia, DAY_MS, HOUR_MS, INDIA_OFFSET_MS } from '../time';
import { isFinal, currentNoteOf, progressOf, rankOf } from './progress';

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
  status: v.picklist([...SERVER_STATUSES, 'UNKNOWN']),
  createdAt: v.number(),
  updatedAt: v.number(),
  note: v.optional(v.string()),
  noteHi: v.optional(v.string()),
});

export type FeedRow = v.InferOutput<typeof FeedRowSchema>;

function preview(note: string | undefined): string | undefined {
  const characters = [...(note ?? '')];
  if (characters.length <= NOTE_PREVIEW_LENGTH) return note;
  return `${characters.slice(0, NOTE_PREVIEW_LENGTH - 1).join('')}…`;
}

export function feedRowOf(incident: Incident): FeedRow {
  const { id, ref, type, chainageKm, direction, status } = incident;
  const latest = currentNoteOf(progressOf(incident));
  return {
    id,
    ref,
    type,
    chainageKm,
    direction,
    status,
    createdAt: Date.parse(incident.createdAt),
    updatedAt: Date.parse(incident.updatedAt),
    note: preview(latest?.note),
    noteHi: preview(latest?.noteHi),
  };
}

/** The later of two readings of a row; the known object itself when they agree, so that it is not redrawn. */
export function laterRow(known: FeedRow | undefined, heard: FeedRow): FeedRow {
  if (!known) return heard;
  const movesBack =
    heard.status === 'UNKNOWN' ? isFinal(known.status) : rankOf(heard.status) < rankOf(known.status);
  const isSame = (Object.keys(heard) as (keyof FeedRow)[]).every((field) => heard[field] === known[field]);
  return isSame || movesBack || heard.updatedAt < known.updatedAt ? known : heard;
}

/** A reply replaces the list: newest first, and no row steps back. */
export function replaceFeed(known: readonly FeedRow[], reply: readonly Incident[]): FeedRow[] {
  const knownById = new Map(known.map((row) => [row.id, row]));
  const rows = new Map<string, FeedRow>();
  for (const incident of reply) {
    rows.set(incident.id, laterRow(rows.get(incident.id) ?? knownById.get(incident.id), feedRowOf(incident)));
  }
  return [...rows.values()].sort((a, b) => b.createdAt - a.createdAt).slice(0, MAX_FEED_ROWS);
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
