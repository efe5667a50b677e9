const SLICE_MS = 3;

/**
 * Maps a long list a few milliseconds at a time, so that a tap on SOS is heard in between. Phones have no JIT,
 * and checking a large road or feed in one go would take them a tenth of a second or more.
 */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEndsAt = performance.now() + SLICE_MS;
  for (const item of items) {
    results.push(convert(item));
    if (performance.now() < sliceEndsAt) continue;
    await new Promise((resolve) => setTimeout(resolve));
    sliceEndsAt = performance.now() + SLICE_MS;
  }
  return results;
}
