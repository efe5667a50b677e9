import type { Direction } from '../../../contract/fields';
import { MINUTE_MS } from '../time';

const MOVE_TO_KNOW_M = 100;
/** After a longer silence the vehicle may have turned round unseen. */
const RECENT_MS = 5 * MINUTE_MS;

interface Sighting {
  chainageM: number;
  at: number;
}

/** What recent chainages say about the direction of travel. A vehicle that stops keeps its direction. */
export interface Heading {
  direction?: Direction;
  /** The direction without the guess that is made from the first two sightings. */
  confirmed?: Direction;
  /** The direction before a long silence, which two sightings are too few to reverse. */
  former?: Direction;
  /** Where movement is measured from. */
  mark: Sighting;
  recent: Sighting[];
}

function movement(fromM: number, toM: number): Direction | undefined {
  if (Math.abs(toM - fromM) < MOVE_TO_KNOW_M) return undefined;
  return toM > fromM ? 'UP' : 'DOWN';
}

export function followHeading(heading: Heading | undefined, sighting: Sighting): Heading {
  const previous = heading?.recent[heading.recent.length - 1];
  if (!heading || !previous || Math.abs(sighting.at - previous.at) > RECENT_MS) {
    return { former: heading?.confirmed, mark: sighting, recent: [sighting] };
  }
  const recent = [...heading.recent.slice(-2), sighting];
  if (recent.length < 3) {
    const guess = movement(previous.chainageM, sighting.chainageM);
    return { ...heading, recent, direction: guess === (heading.former ?? guess) ? guess : undefined };
  }

  // The median of three ignores one wild fix, such as the first after a tunnel.
  const median = [...recent].sort((a, b) => a.chainageM - b.chainageM)[1]!;
  const mark = heading.recent.length < 3 && isOutlier(recent) ? median : heading.mark;
  const moved = movement(mark.chainageM, median.chainageM);
  const confirmed = moved ?? heading.confirmed;
  const isMarkStale = sighting.at - mark.at > RECENT_MS;
  return { direction: confirmed, confirmed, mark: moved || isMarkStale ? median : mark, recent };
}

/** Whether the first of three sightings is the wild one: the third turns back from the second towards it. */
function isOutlier([first, second, third]: Sighting[]): boolean {
  return Math.sign(second!.chainageM - first!.chainageM) === -Math.sign(third!.chainageM - second!.chainageM);
}
