import type { OwnReport } from '@/domain/outbox/ownReport';
import { DRIVING_ABOVE_KMH } from '@/domain/speed/speedRule';
import { notReceivedWords } from '@/helpers/deliveryWords';
import { stopAll, type Stop } from '@/lib/async';
import type { StatusChange } from '@/lib/PushChannel';
import { selectReportWithId, useMyReports } from '@/stores/myReports';
import { currentHere } from '@/stores/position';
import { currentFormat } from '@/stores/settings';
import { onNews, tellNews } from './news';
import { refreshOwnReports } from './ownReports';
import { pushChannel } from './pushChannel';

function show(report: OwnReport, what: string, body: string): Promise<void> {
  const type = currentFormat().t(`report.type.${report.content.type}`);
  const title = `${what}: ${type}${report.receipt ? ` · ${report.receipt.ref}` : ''}`;
  return pushChannel.showLocal(title, body, {
    // The same for the same news, in case a kill comes between raising it and noting that.
    id: `${report.key} ${what} ${body}`,
    reportKey: report.key,
    isQuiet: (currentHere()?.speedKmh ?? 0) > DRIVING_ABOVE_KMH,
  });
}

async function tellOfChange({ incidentId, status, note, noteHi }: StatusChange): Promise<void> {
  const report = selectReportWithId(incidentId)(useMyReports.getState());
  if (!report || report.isHidden) return;
  // A real channel hears of a change before the app does.
  if (!report.untold) void refreshOwnReports();
  const { t, inLanguage } = currentFormat();
  await show(
    report,
    t(`history.status.${status}`),
    inLanguage(note, noteHi) || t(`history.headline.${status}`),
  );
}

async function tellOfDelivery(report: OwnReport): Promise<void> {
  if (report.untold?.kind !== 'receipt') return;
  const format = currentFormat();
  const { t } = format;
  if (report.receipt) return show(report, t('history.status.SUBMITTED'), t('report.done.received'));
  const advice = [notReceivedWords(report, format), t('report.done.willNotGo')].join(' ');
  if (report.refusal) await show(report, t('history.status.NOT_SENT'), advice);
}

export function startStatusNotifications(): Stop {
  const stop = stopAll(pushChannel.onStatusChange(tellOfChange), onNews(tellOfDelivery));
  void tellNews();
  return stop;
}
