import type { ReactElement } from 'react';
import { showToast } from '@/components/toasts/showToast';
import { Button } from '@/components/ui/Button';
import type { OwnReport } from '@/domain/outbox/ownReport';
import { setHidden } from '@/core/outbox/reportActions';
import { useFormat } from '@/hooks/useFormat';

export function HideReport({ report, onHidden }: { report: OwnReport; onHidden: () => void }): ReactElement {
  const { t } = useFormat();
  const unhide = (): void => setHidden(report.key, false);
  function hide(): void {
    setHidden(report.key, true);
    showToast(t('history.hiddenToast'), { label: t('common.undo'), onPress: unhide });
    onHidden();
  }
  return (
    <Button
      kind="raised"
      icon={report.isHidden ? 'eye-outline' : 'eye-off-outline'}
      label={t(report.isHidden ? 'history.unhide' : 'history.hide')}
      onPress={report.isHidden ? unhide : hide}
      testID="incident-hide"
    />
  );
}
