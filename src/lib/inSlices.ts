import { mapStepwise, type Steps } from '@contract/replies/stepwise';

const SLICE_MS = 2;

/** Lets whatever is waiting run first, such as a tap. */
export const nextTask = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/**
 * Does long work a few milliseconds at a time, so that a tap on SOS is heard in between. Phones have no JIT,
 * and checking a large road or feed in one go would take them a tenth of a second or more.
 */
export async function inSlices<Result>(steps: Steps<Result>): Promise<Result> {
  let sliceEndsAt = performance.now() + SLICE_MS;
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() < sliceEndsAt) continue;
    await nextTask();
    sliceEndsAt = performance.now() + SLICE_MS;
  }
}

export const mapInSlices = <Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
): Promise<Result[]> => inSlices(mapStepwise(items, (item) => convert(item)));
