import { SECOND_MS } from '../time';

export const PROBE_EVERY_MS = 15 * SECOND_MS;

const ONE_BAR_BYTES_PER_MS = 50_000 / 8 / SECOND_MS;
const REPLY_ALLOWANCE_MS = 25 * SECOND_MS;

/** How long the bytes take at 50 kbit/s. */
export const oneBarMs = (bytes: number): number => bytes / ONE_BAR_BYTES_PER_MS;

/** Enough for half that speed, and for a slow backend to answer. */
export const uploadTimeoutMs = (bytes: number): number => Math.ceil(REPLY_ALLOWANCE_MS + 2 * oneBarMs(bytes));

/** What probes and uploads have shown of a link that the phone calls connected. */
export interface Link {
  /** The strongest sign of failure since the last success. */
  trouble?: 'uploadFailed' | 'probeSilent' | 'probeFailed';
  /** Whether a reconnect has already been acted on since an upload last got through. */
  hasRetriedEarly: boolean;
}

export const WORKING_LINK: Link = { hasRetriedEarly: false };

export function withTrouble(link: Link, trouble: NonNullable<Link['trouble']>): Link {
  const strength = [undefined, 'uploadFailed', 'probeSilent', 'probeFailed'];
  return strength.indexOf(trouble) > strength.indexOf(link.trouble) ? { ...link, trouble } : link;
}

export interface Reconnect {
  link: Link;
  skipsWait: boolean;
  restartsUpload: boolean;
}

/**
 * A probe got through. After a failure that is a reconnect, but weak signs count only once: a server that
 * fails only on POST answers every probe, and a slow upload can starve probes while it is itself advancing.
 */
export function afterProbeSuccess(link: Link, upload?: { isOverdue: boolean }): Reconnect {
  const { trouble, hasRetriedEarly } = link;
  const skipsWait = trouble === 'uploadFailed' ? !hasRetriedEarly : trouble !== undefined;
  const isHung =
    trouble === 'probeFailed' || (trouble === 'probeSilent' && (!hasRetriedEarly || !!upload?.isOverdue));
  return {
    link: { hasRetriedEarly: hasRetriedEarly || skipsWait },
    skipsWait,
    restartsUpload: upload !== undefined && isHung,
  };
}
