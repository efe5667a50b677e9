import { SECOND_MS } from '../time';

export const PROBE_EVERY_MS = 15 * SECOND_MS;

export const FIRST_BYTE_MS = 25 * SECOND_MS;
const STALL_MS = 60 * SECOND_MS;
const REPLY_MS = 25 * SECOND_MS;
const CRAWL_BYTES_PER_MS = 8_000 / 8 / SECOND_MS;
const MOST_BUFFERED_BYTES = 400_000;

/** How long an upload may now be silent. At 100% its last bytes may still be in the phone, and crawling out. */
export function silenceAllowedMs(sentBytes: number, totalBytes: number, elapsedMs: number): number {
  if (sentBytes < totalBytes) return STALL_MS;
  const bufferedBytes = Math.min(totalBytes - elapsedMs * CRAWL_BYTES_PER_MS, MOST_BUFFERED_BYTES);
  return REPLY_MS + Math.max(0, Math.round(bufferedBytes / CRAWL_BYTES_PER_MS));
}

/** Weakest first. */
const TROUBLES = [undefined, 'uploadFailed', 'probeSilent', 'probeFailed'] as const;
/** Each restart makes the next one wait for this many times more silence. */
const SILENCE_GROWTH = 4;

/** What probes and uploads have shown of a link that the phone calls connected, since an upload got through. */
export interface Link {
  /** The strongest sign of failure that has not been acted on. */
  trouble?: (typeof TROUBLES)[number];
  /** Probes in a row that timed out. */
  silentProbes: number;
  restarts: number;
  hasRetriedEarly: boolean;
}

export const WORKING_LINK: Link = { silentProbes: 0, restarts: 0, hasRetriedEarly: false };

export function withTrouble(link: Link, trouble: NonNullable<Link['trouble']>): Link {
  return {
    ...link,
    trouble: TROUBLES.indexOf(trouble) > TROUBLES.indexOf(link.trouble) ? trouble : link.trouble,
    silentProbes: link.silentProbes + (trouble === 'probeSilent' ? 1 : 0),
  };
}

/** An upload that moves has a link, whatever became of the probes beside it. */
export const withProgress = (link: Link): Link => ({ ...link, trouble: undefined, silentProbes: 0 });

export interface Reconnect {
  link: Link;
  skipsWait: boolean;
  restartsUpload: boolean;
}

/**
 * A probe got through. After a failure that is a reconnect, but weak signs wear out: a server that fails
 * only on POST answers every probe, and a slow upload can starve probes while it is itself advancing.
 */
export function afterProbeSuccess(link: Link, isUploading: boolean): Reconnect {
  const { trouble, silentProbes, restarts, hasRetriedEarly } = link;
  const skipsWait = trouble === 'uploadFailed' ? !hasRetriedEarly : trouble !== undefined;
  const restartsUpload =
    isUploading && (trouble === 'probeFailed' || silentProbes >= SILENCE_GROWTH ** restarts);
  // An upload that is spared may yet prove to be hung, and its wait is then skipped.
  const isSpared = isUploading && !restartsUpload && trouble === 'probeSilent';
  return {
    link: {
      trouble: isSpared ? trouble : undefined,
      silentProbes: 0,
      restarts: restarts + (restartsUpload ? 1 : 0),
      hasRetriedEarly: hasRetriedEarly || (skipsWait && !isUploading),
    },
    skipsWait,
    restartsUpload,
  };
}
