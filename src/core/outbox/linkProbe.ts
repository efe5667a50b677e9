import {
  afterProbeSuccess,
  PROBE_EVERY_MS,
  withProgress,
  withTrouble,
  WORKING_LINK,
  type Reconnect,
} from '@/domain/outbox/link';
import { getIncidentsSince } from '@/services/api/incidents';
import { RequestFailure } from '@/services/api/RequestFailure';
import { now } from '@/services/clock';

export interface LinkProbe {
  setRunning(isRunning: boolean): void;
  /** Probes at once, running or not, and tells whether the backend answered in any way. */
  check(): Promise<boolean>;
  phoneWentOffline(): void;
  uploadMoved(): void;
  /** After an upload has got through, or on a new connection. */
  forgetTrouble(): void;
  /** After a long silence the link is probed at once, as it may be back already. */
  uploadFailed(afterMs: number): void;
}

interface Listener {
  isUploading(): boolean;
  onAnswer(): void;
  onReconnect(reconnect: Reconnect): void;
}

/** Finds out whether the link works. The phone calls a dead one connected, and now and then a good one offline. */
export function createLinkProbe({ isUploading, onAnswer, onReconnect }: Listener): LinkProbe {
  let link = WORKING_LINK;
  let timer: ReturnType<typeof setInterval> | undefined;

  async function check(): Promise<boolean> {
    try {
      await getIncidentsSince(now());
      const reconnect = afterProbeSuccess(link, isUploading());
      link = reconnect.link;
      onReconnect(reconnect);
      onAnswer();
      return true;
    } catch (error) {
      const kind = error instanceof RequestFailure ? error.kind : undefined;
      const isAnswer = kind === 'status' || kind === 'unreadable';
      if (isAnswer) onAnswer();
      else if (timer) link = withTrouble(link, kind === 'timeout' ? 'probeSilent' : 'probeFailed');
      return isAnswer;
    }
  }

  return {
    check,
    setRunning(isRunning) {
      if (isRunning) {
        timer ??= setInterval(() => void check(), PROBE_EVERY_MS);
      } else if (timer) {
        clearInterval(timer);
        timer = undefined;
        // Old trouble would restart the next upload, however well it was going.
        link = WORKING_LINK;
      }
    },
    phoneWentOffline: () => void (link = withTrouble(link, 'probeFailed')),
    uploadMoved: () => void (link = withProgress(link)),
    forgetTrouble: () => void (link = WORKING_LINK),
    uploadFailed(afterMs) {
      link = withTrouble(link, 'uploadFailed');
      // With the early retry spent, only a failed probe can tell a short outage from a failing server.
      if (timer && (afterMs >= PROBE_EVERY_MS || link.hasRetriedEarly)) void check();
    },
  };
}
