// Android cannot read a stored value over 2 MB, so a list is kept as numbered pages. Each download is an edition
// with keys of its own, and never writes over the one in use.
import { UnreadRows } from '@contract/replies/reference';
import type { Steps } from '@contract/replies/stepwise';
import { inSlices, nextTask } from '@/lib/inSlices';
import { removeStored, ROAD_PREFIX, storedFormat, storedKeys } from '@/services/device/storage';

const PAGE_LENGTH = 100_000;
/** A character takes up to three bytes. */
const LONGEST_VALUE = 600_000;

const format = storedFormat(1, UnreadRows);
const prefixOf = (edition: string): string => `${ROAD_PREFIX}${edition}:`;
const keyOf = (edition: string, list: string, page: number): string => `${prefixOf(edition)}${list}:${page}`;

/** Throws for a value that could be written and never read. */
export function storedLength(value: unknown): number {
  const { length } = JSON.stringify(value);
  if (length > LONGEST_VALUE) throw new Error('Part of the road is too large to store');
  return length;
}

function* paginate(rows: readonly unknown[]): Steps<unknown[][]> {
  const pages: unknown[][] = [];
  let room = 0;
  for (const row of rows) {
    const length = storedLength(row) + 1;
    if (length > room) {
      pages.push([]);
      room = PAGE_LENGTH;
    }
    pages.at(-1)!.push(row);
    room -= length;
    yield;
  }
  return pages;
}

/** Gives the number of pages. */
export async function writeList(edition: string, list: string, rows: readonly unknown[]): Promise<number> {
  const pages = await inSlices(paginate(rows));
  for (const [number, page] of pages.entries()) {
    await nextTask();
    await format.write(keyOf(edition, list, number), page);
  }
  return pages.length;
}

/** The rows, still to be checked. Throws if a page is lost. */
export async function readList(edition: string, list: string, pageCount: number): Promise<unknown[]> {
  const pages = await Promise.all(
    Array.from({ length: pageCount }, async (_, number) => {
      const page = await format.read(keyOf(edition, list, number));
      if (page.state !== 'found') throw new Error(`A page of the road's ${list} is ${page.state}`);
      return page.value;
    }),
  );
  return pages.flat();
}

/** Removes the pages of every edition but this. */
export async function keepOnly(edition: string | undefined): Promise<void> {
  const keys = await storedKeys(ROAD_PREFIX);
  await removeStored(keys.filter((key) => !edition || !key.startsWith(prefixOf(edition))));
}
