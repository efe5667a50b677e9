import { shownStatusOf } from '@/domain/outbox/ownReport';
import { DRIVING_ABOVE_KMH } from '@/domain/speed/speedRule';
import { currentNoteOf } from '@/domain/timeline/progress';
import type { StatusChange } from '@/lib/PushChannel';
import { succeeds, type Stop } from '@/lib/async';
import { currentFormat } from '@/stores/settings';
import { selectReportWithId, useMyReports } from '@/stores/myReports';
import { currentHere } from '@/stores/position';
import { refreshOwnReports } from './refresh';
import { pushChannel } from './pushChannel';

const isDriving = (): boolean => (currentHere()?.speedKmh ?? 0) > DRIVING_ABOVE_KMH;

function notify({ incidentId, status, note, noteHi }: StatusChange): void {
  const report = selectReportWithId(incidentId)(useMyReports.getState());
  if (!report?.receipt || report.isHidden) return;
  // A real channel hears of a change before the app does.
  if (shownStatusOf(report) !== status || currentNoteOf(report.progress)?.note !== note)
    void refreshOwnReports();

  const { t, inLanguage } = currentFormat();
  const summary = `${t(`report.type.${report.content.type}`)} · ${report.receipt.ref}`;
  const title = `${t(`history.status.${status}`)}: ${summary}`;
  const body = inLanguage(note, noteHi) || t(`history.headline.${status}`);
  void succeeds(pushChannel.showLocal(title, body, { reportKey: report.key, isQuiet: isDriving() }));
}

export const startStatusNotifications = (): Stop => pushChannel.onStatusChange(notify);
