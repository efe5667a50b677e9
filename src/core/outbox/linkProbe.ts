import {
  afterProbeSuccess,
  PROBE_EVERY_MS,
  withTrouble,
  WORKING_LINK,
  type Reconnect,
} from '@/domain/outbox/link';
import { RequestFailure } from '@/services/api/RequestFailure';
import { getIncidentsSince } from '@/services/api/incidents';

export interface LinkProbe {
  setRunning(isRunning: boolean): void;
  /** Probes beside it: if the link is dead now and back before the next probe, nothing else would show it. */
  longUploadStarted(): void;
  uploadSucceeded(): void;
  /** After a long silence the link is probed at once, as it may be back already. */
  uploadFailed(afterMs: number): void;
}

/** Finds out when a link that is "connected" but dead comes back, which the phone never announces. */
export function createLinkProbe(
  isUploading: () => boolean,
  onReconnect: (reconnect: Reconnect) => void,
): LinkProbe {
  let link = WORKING_LINK;
  let running: { timer: ReturnType<typeof setInterval>; controller: AbortController } | undefined;

  async function probe(): Promise<void> {
    if (!running) return;
    try {
      await getIncidentsSince(Date.now(), running.controller.signal);
      const reconnect = afterProbeSuccess(link, isUploading());
      link = reconnect.link;
      onReconnect(reconnect);
    } catch (error) {
      const kind = error instanceof RequestFailure ? error.kind : undefined;
      if (kind === 'timeout') link = withTrouble(link, 'probeSilent');
      if (kind === 'network' || kind === 'unreadable') link = withTrouble(link, 'probeFailed');
    }
  }

  return {
    setRunning(isRunning) {
      if (isRunning) {
        running ??= {
          timer: setInterval(() => void probe(), PROBE_EVERY_MS),
          controller: new AbortController(),
        };
      } else if (running) {
        clearInterval(running.timer);
        running.controller.abort();
        running = undefined;
        // Old trouble would restart the next upload, however well it was going.
        link = WORKING_LINK;
      }
    },
    longUploadStarted() {
      void probe();
    },
    uploadSucceeded() {
      link = WORKING_LINK;
    },
    uploadFailed(afterMs) {
      link = withTrouble(link, 'uploadFailed');
      // With the early retry spent, only a failed probe can tell a short outage from a failing server.
      if (afterMs >= PROBE_EVERY_MS || link.hasRetriedEarly) void probe();
    },
  };
}
