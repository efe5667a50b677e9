import type { OwnReport, Wait } from '@/domain/outbox/ownReport';
import { endWait, timeLeftMs } from '@/domain/outbox/transitions';
import { updateReport } from '@/stores/myReports';

/**
 * Gives a function that keeps one timer for each waiting report; call it with none to stop them all.
 * Timers run on a steady clock, so a jump of the phone's cannot stretch or cut a wait.
 */
export function createWaitTimers(): (reports: readonly OwnReport[]) => void {
  const timers = new Map<Wait, ReturnType<typeof setTimeout>>();
  return (reports) => {
    const waits = new Map(reports.flatMap(({ key, wait }) => (wait ? [[wait, key] as const] : [])));
    for (const [wait, timer] of timers) {
      if (waits.has(wait)) continue;
      clearTimeout(timer);
      timers.delete(wait);
    }
    for (const [wait, key] of waits) {
      if (timers.has(wait)) continue;
      timers.set(
        wait,
        setTimeout(() => void updateReport(key, endWait), timeLeftMs(wait, Date.now())),
      );
    }
  };
}
