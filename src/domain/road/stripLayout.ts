export interface StripLabel {
  /** Where the label's stop lies along the journey, from 0 to 1. */
  share: number;
  height: number;
}

export interface StripLayout {
  height: number;
  /** Where the track starts and ends. */
  trackTop: number;
  trackBottom: number;
  /** The top of each label. */
  tops: number[];
}

/** Spare room that lets most labels sit level with their stops. */
const SLACK = 1.25;

/**
 * Keeps the track to scale and the labels apart. Labels that would overlap merge into a block centred on
 * their stops (pooling adjacent violators), which moves them the least in all.
 */
export function layOutStrip(labels: readonly StripLabel[]): StripLayout {
  const height = Math.ceil(labels.reduce((sum, label) => sum + label.height, 0) * SLACK);
  const trackTop = (labels[0]?.height ?? 0) / 2;
  const trackBottom = height - (labels[labels.length - 1]?.height ?? 0) / 2;

  const blocks: { top: number; height: number; heights: number[] }[] = [];
  for (const label of labels) {
    const centre = trackTop + label.share * (trackBottom - trackTop);
    let block = { top: centre - label.height / 2, height: label.height, heights: [label.height] };
    for (;;) {
      block.top = Math.min(Math.max(block.top, 0), height - block.height);
      const above = blocks[blocks.length - 1];
      if (!above || above.top + above.height <= block.top) break;
      blocks.pop();
      const heights = [...above.heights, ...block.heights];
      const pull = above.top * above.heights.length + (block.top - above.height) * block.heights.length;
      block = { top: pull / heights.length, height: above.height + block.height, heights };
    }
    blocks.push(block);
  }

  const tops = blocks.flatMap((block) => {
    let next = block.top;
    return block.heights.map((labelHeight) => (next += labelHeight) - labelHeight);
  });
  return { height, trackTop, trackBottom, tops };
}
