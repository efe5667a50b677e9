import { MAX_SHARED_CACHE_SECONDS, TOLERATED_CLOCK_ERROR_MS } from '../../contract/limits';
import { MINUTE_MS } from '../../src/domain/time';
import type { Reply } from './Backend';
import type { Say } from './Findings';

function secondsIn(header: string | null, directive: string): number | undefined {
  const seconds = header?.match(new RegExp(`\\b${directive}="?(\\d+)`, 'i'))?.[1];
  return seconds === undefined ? undefined : Number(seconds);
}

/** Of the feed, which a phone must not keep, and a CDN only briefly. */
export function checkCaching(say: Say, { headers }: Reply): void {
  const forAll = headers.get('Cache-Control');
  const isStored = !/\bno-store\b/i.test(forAll ?? '');
  if (isStored) {
    say(
      'WARN',
      'Send "Cache-Control: no-store", or a phone may keep incidents on its disk and show old ones.',
    );
  }
  const allowed =
    secondsIn(headers.get('CDN-Cache-Control'), 'max-age') ??
    (isStored ? (secondsIn(forAll, 's-maxage') ?? secondsIn(forAll, 'max-age')) : undefined);
  const oldest = Math.max(allowed ?? 0, Number(headers.get('Age')) || 0);
  if (oldest > MAX_SHARED_CACHE_SECONDS) {
    say(
      'WARN',
      `A cache may keep it for ${oldest} s. Over ${MAX_SHARED_CACHE_SECONDS} s, drivers are warned late.`,
    );
  }
}

export function checkClock(say: Say, { headers }: Reply): void {
  const gapMs = Math.abs(Date.parse(headers.get('Date') ?? '') - Date.now());
  if (Number.isNaN(gapMs)) {
    say('WARN', 'It has no Date header, so the app cannot correct a phone whose clock is wrong.');
  } else if (gapMs > TOLERATED_CLOCK_ERROR_MS) {
    say(
      'WARN',
      `Its Date is ${Math.round(gapMs / MINUTE_MS)} minutes from this computer’s clock, and the app will believe it.`,
    );
  }
}
