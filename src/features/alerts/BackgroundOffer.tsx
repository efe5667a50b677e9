import { useState, type ReactElement } from 'react';
import { QuestionSheet } from '@/components/sheets/QuestionSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { allowAlertsInBackground } from '@/core/speed/speedSwitch';
import { useFormat } from '@/hooks/useFormat';
import { useSpeedAlerts } from '@/stores/speedAlerts';

/** Says whether alerts go on behind other apps, and explains "always" before the phone asks for it. */
export function BackgroundOffer(): ReactElement {
  const { t } = useFormat();
  const { always, isTaskRunning } = useSpeedAlerts();
  const [isExplaining, setIsExplaining] = useState(false);
  return (
    <>
      <Text variant="label" color="secondary">
        {t(isTaskRunning ? 'alerts.background.on' : 'alerts.background.off')}
      </Text>
      {always !== undefined && always !== 'granted' && (
        <Button
          label={t('alerts.background.offer')}
          onPress={() => setIsExplaining(true)}
          testID="alerts-background"
        />
      )}
      {isExplaining && (
        <QuestionSheet
          kind="primary"
          question={t('alerts.background.question')}
          consequence={t('alerts.background.explanation')}
          confirmLabel={t('alerts.background.confirm')}
          onConfirm={allowAlertsInBackground}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}
