import { needsSending, waitingPhotos, type OwnReport } from '@/domain/outbox/ownReport';
import type { Job } from '@/domain/outbox/transitions';
import type { Format } from './format';

export interface DeliveryState {
  report: OwnReport;
  /** The request in flight, if it is this report's. */
  job?: Job;
  isConnected: boolean;
}

function progressLine({ report, job, isConnected }: DeliveryState, { t, clock }: Format): string | undefined {
  if (report.refusal) return report.refusal.message || t('report.problem.refused');
  if (!needsSending(report)) return undefined;
  if (job?.part === 'photo')
    return t('report.delivery.sendingPhoto', { number: job.index + 1, total: report.photos.length });
  if (job) return t(job.part === 'whole' ? 'report.delivery.sendingWhole' : 'report.delivery.sending');
  if (!isConnected) return t('report.delivery.noSignal');
  return report.wait
    ? t('report.delivery.nextTry', { time: clock(report.wait.until) })
    : t('report.delivery.inLine');
}

/** What the sender is doing with a report, and what became of photos that did not go. Empty when all is done. */
export function deliveryLines(state: DeliveryState, format: Format): string[] {
  const { report, job } = state;
  const waiting = report.receipt && !job ? waitingPhotos(report).length : 0;
  const leftOut = (['lost', 'refused', 'skipped'] as const).map((fate) => {
    const count = report.photos.filter((photo) => photo.state === fate).length;
    return count > 0 && format.t(`report.delivery.photos.${fate}`, { count });
  });
  return [
    waiting > 0 && format.t('report.delivery.photos.waiting', { count: waiting }),
    progressLine(state, format),
    ...leftOut,
  ].filter((line): line is string => !!line);
}
