import { endWaits, waitsOf, type OwnReport } from '@/domain/outbox/ownReport';
import { timeLeftMs, type Wait } from '@/domain/outbox/waits';
import { now } from '@/services/clock';
import { allReports, updateReport } from '@/stores/myReports';

export function endAllWaits(isMeant: (wait: Wait) => boolean): void {
  for (const { key } of allReports()) void updateReport(key, (report) => endWaits(report, isMeant));
}

/**
 * Gives a function that keeps one timer for each wait; call it with no reports to stop them all.
 * Timers run on a steady clock, so a jump of the phone's cannot stretch or cut a wait.
 */
export function createWaitTimers(): (reports: readonly OwnReport[]) => void {
  const timers = new Map<Wait, ReturnType<typeof setTimeout>>();
  return (reports) => {
    const waits = new Set(reports.flatMap(waitsOf));
    for (const [wait, timer] of timers) {
      if (waits.has(wait)) continue;
      clearTimeout(timer);
      timers.delete(wait);
    }
    for (const wait of waits) {
      if (!timers.has(wait))
        timers.set(
          wait,
          setTimeout(() => endAllWaits((other) => other === wait), timeLeftMs(wait, now())),
        );
    }
  };
}
