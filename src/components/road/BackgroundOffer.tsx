import { useState, type ReactElement } from 'react';
import { QuestionSheet } from '@/components/sheets/QuestionSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { allowGpsBehind } from '@/core/position/behindOtherApps';
import { useFormat } from '@/hooks/useFormat';
import { usePosition } from '@/stores/position';

/** Says whether alerts or a drive's warnings go on behind other apps, and explains "always" before the phone asks for it. */
export function BackgroundOffer({ purpose }: { purpose: 'alerts' | 'drive' }): ReactElement {
  const { t } = useFormat();
  const always = usePosition((state) => state.always);
  const runsBehind = usePosition((state) => state.runsBehind);
  const [isExplaining, setIsExplaining] = useState(false);
  return (
    <>
      <Text variant="label" color="secondary">
        {t(`${purpose}.background.${runsBehind ? 'on' : always === 'granted' ? 'notYet' : 'off'}`)}
      </Text>
      {always !== undefined && always !== 'granted' && (
        <Button
          label={t(`${purpose}.background.offer`)}
          onPress={() => setIsExplaining(true)}
          testID={`${purpose}-background`}
        />
      )}
      {isExplaining && (
        <QuestionSheet
          kind="primary"
          question={t('alerts.background.question')}
          consequence={t('alerts.background.explanation')}
          confirmLabel={t('alerts.background.confirm')}
          onConfirm={allowGpsBehind}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}
