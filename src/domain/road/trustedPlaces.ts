import type { LatLng } from '../../../contract/fields';
import { metresBetween } from './polyline';

/** A place's coordinates, with the chainage that the operator states for it. */
export interface Place extends LatLng {
  chainageM: number;
}

/** A place whose distance along the line and stated chainage are both known. */
export interface Stone {
  alongM: number;
  chainageM: number;
}

/** Km stones drift from the true distance after a realignment, by up to a km or two. */
const DRIFT_M = 2_000;
/** A drawn line cuts corners. */
const DRIFT_SHARE = 0.05;
/** Places closer than this, such as an interchange and its plaza, show no direction. */
const APART_M = 500;
const TURN_BACK_COSINE = Math.cos(Math.PI / 4);

const isInIndia = ({ lat, lng }: LatLng): boolean => lat >= 6 && lat <= 38 && lng >= 68 && lng <= 98;

/** India's latitudes and longitudes do not overlap, which is what makes a swap certain. */
export const isSwapped = ({ lat, lng }: LatLng): boolean => isInIndia({ lat: lng, lng: lat });

/** No road between two places is shorter than the straight line. */
export const canReach = (from: Place, to: Place): boolean =>
  metresBetween(from, to) <= to.chainageM - from.chainageM + DRIFT_M;

/** The most items, in their order, of which each follows the last. It takes one pass when all of them do. */
function longestChain<Item>(items: Item[], follows: (earlier: Item, later: Item) => boolean): Item[] {
  const lengths: number[] = [];
  const before: number[] = [];
  let end = 0;
  items.forEach((item, index) => {
    lengths[index] = 1;
    before[index] = -1;
    for (let earlier = index - 1; earlier + 1 >= lengths[index]!; earlier--) {
      if (lengths[earlier]! < lengths[index]! || !follows(items[earlier]!, item)) continue;
      lengths[index] = lengths[earlier]! + 1;
      before[index] = earlier;
    }
    if (lengths[index]! > lengths[end]!) end = index;
  });
  const chain: Item[] = [];
  for (let index = end; items[index]; index = before[index]!) chain.push(items[index]!);
  return chain.reverse();
}

/** An end has a neighbour on one side only, so it can be within reach and yet lie back along the road. */
function withoutStrayStart(places: Place[]): Place[] {
  const [start, next, ...rest] = places;
  const onward = next && rest.find((place) => metresBetween(next, place) > APART_M);
  if (!start || !onward) return places;
  const [backM, onM] = [metresBetween(next, start), metresBetween(next, onward)];
  const cosine = (backM ** 2 + onM ** 2 - metresBetween(start, onward) ** 2) / (2 * backM * onM);
  return backM > APART_M && cosine > TURN_BACK_COSINE ? places.slice(1) : places;
}

/** Of places in road order, those whose coordinates agree with their km. */
export function placesThatAgree(places: Place[]): Place[] {
  const candidates = places.some(isInIndia) ? places.filter(isInIndia) : places;
  const chain = longestChain(candidates, (a, b) => a.chainageM < b.chainageM && canReach(a, b));
  // When no two agree, nothing tells which is wrong.
  if (chain.length < 2) return candidates;
  return withoutStrayStart(withoutStrayStart(chain).reverse()).reverse();
}

function agree(a: Stone | undefined, b: Stone | undefined): boolean {
  if (!a || !b) return false;
  const statedM = b.chainageM - a.chainageM;
  return Math.abs(b.alongM - a.alongM - statedM) <= DRIFT_M + DRIFT_SHARE * statedM;
}

/** Of stones in road order, those whose place on the line agrees with their km. */
export function stonesThatAgree(stones: Stone[]): Stone[] {
  const chain = longestChain(stones, (a, b) => a.alongM < b.alongM && a.chainageM < b.chainageM);
  return chain.filter((stone, index) => {
    if (agree(chain[index - 1], stone) || agree(stone, chain[index + 1])) return true;
    // It fits neither neighbour. That is its own fault only if the two stones nearest to it fit each other.
    const nearby = Math.max(0, Math.min(index - 1, chain.length - 3));
    const [a, b] = chain.slice(nearby, nearby + 3).filter((other) => other !== stone);
    return !agree(a, b);
  });
}
