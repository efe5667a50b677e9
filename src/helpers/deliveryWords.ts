import { needsSending, photosThatAre, waitingPhotos, type OwnReport } from '@/domain/outbox/ownReport';
import type { Job, Outcome } from '@/domain/outbox/transitions';
import type { Format } from './format';

export interface DeliveryState {
  report: OwnReport;
  /** The request in flight, if it carries this report's text or photos. */
  job?: Job & { percent?: number };
  isConnected: boolean;
}

/** A signal is not what a report waits for when the backend is failing. */
export const queuedWords = ({ failedOn }: OwnReport, { t }: Format): string =>
  t(failedOn === 'server' ? 'report.done.serverFailing' : 'report.done.queued');

/** After an unanswered attempt, nothing may say that it has not arrived. */
export const notReceivedWords = ({ unanswered }: OwnReport, { t }: Format): string =>
  t(unanswered > 0 ? 'report.done.notConfirmed' : 'report.done.notReceived');

/** What to tell a user whose "Send now" or Retry did not get through. */
export function failureWords(outcome: Outcome, { t }: Format): string | undefined {
  if (outcome.result === 'refused') return t('report.actions.refusedAgain');
  if (outcome.result !== 'retry') return undefined;
  return t(outcome.cause === 'link' ? 'report.actions.stillOffline' : 'report.actions.serverStillFailing');
}

function progressLine({ report, job, isConnected }: DeliveryState, { t, clock }: Format): string | undefined {
  if (report.refusal) return report.refusal.message || t('report.problem.refused');
  if (!needsSending(report)) return undefined;
  const percent = job?.percent ? ` ${job.percent}%` : '';
  if (job?.part === 'photo')
    return (
      t('report.delivery.sendingPhoto', { number: job.index + 1, total: report.photos.length }) + percent
    );
  if (job)
    return job.part === 'whole' ? t('report.delivery.sendingWhole') + percent : t('report.delivery.sending');
  if (!isConnected) return t('report.delivery.noSignal');
  if (report.wait?.cause === 'earlierTry') return t('report.delivery.earlierTry');
  return report.wait
    ? t('report.delivery.nextTry', { time: clock(report.wait.until) })
    : t('report.delivery.inLine');
}

/** What the sender is doing with a report, and what became of photos and messages that did not go. Empty when all is done. */
export function deliveryLines(state: DeliveryState, format: Format): string[] {
  const { t } = format;
  const { report, job } = state;
  const waiting = report.receipt && !job ? waitingPhotos(report).length : 0;
  const fates = (['lost', 'skipped', 'refused'] as const).map((fate) => {
    const count = photosThatAre(report, fate).length;
    return count > 0 && t(`report.delivery.photos.${fate}`, { count });
  });
  const reasons = report.photos.map(
    ({ state: fate, refusal }) => fate === 'refused' && (refusal?.message || t('report.problem.refused')),
  );
  const messages = (['waiting', 'refused'] as const).map((fate) => {
    const count = report.messages.filter((message) => message.state === fate).length;
    return count > 0 && t(`followUp.${fate}`, { count });
  });
  return [
    waiting > 0 && t('report.delivery.photos.waiting', { count: waiting }),
    progressLine(state, format),
    ...(report.leftOut ?? []).map((name) =>
      t('report.delivery.leftOut', { name: name || t('report.photos.unnamed') }),
    ),
    ...fates,
    ...new Set(reasons),
    ...messages,
  ].filter((line): line is string => !!line);
}
