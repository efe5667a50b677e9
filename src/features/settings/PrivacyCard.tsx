import { useState, type ReactElement } from 'react';
import { QuestionSheet } from '@/components/sheets/QuestionSheet';
import { showToast } from '@/components/toasts/showToast';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { isPartlyUnsent, isUnsent } from '@/domain/outbox/ownReport';
import { eraseLocalData } from '@/core/erase/eraseLocalData';
import { useFormat } from '@/hooks/useFormat';
import { useMyReports } from '@/stores/myReports';

const FACTS = ['noAccount', 'report', 'public', 'messages', 'handOver', 'speech', 'map'] as const;

export function PrivacyCard(): ReactElement {
  const { t } = useFormat();
  const unsent = useMyReports(
    ({ byKey, unopenedKeys }) => unopenedKeys.length + Object.values(byKey).filter(isPartlyUnsent).length,
  );
  const mayHaveArrived = useMyReports(({ byKey, sending }) =>
    Object.values(byKey).some(
      (report) => isUnsent(report) && (report.unanswered > 0 || sending?.key === report.key),
    ),
  );
  const [step, setStep] = useState<'asking' | 'erasing'>();

  async function erase(): Promise<void> {
    setStep('erasing');
    showToast(t((await eraseLocalData()) ? 'settings.erase.done' : 'settings.erase.failed'));
    setStep(undefined);
  }

  const unsentWords =
    unsent > 0
      ? t(mayHaveArrived ? 'settings.erase.unconfirmed' : 'settings.erase.unsent', { count: unsent })
      : t('settings.erase.noneUnsent');
  return (
    <Card title={t('settings.privacy.title')}>
      {FACTS.map((fact) => (
        <Text key={fact} variant="label" color="secondary">
          {t(`settings.privacy.${fact}`)}
        </Text>
      ))}
      <Button
        icon="trash-outline"
        label={t('settings.erase.button')}
        isBusy={step === 'erasing'}
        onPress={() => setStep('asking')}
        testID="settings-delete"
      />
      {step === 'asking' && (
        <QuestionSheet
          question={t('settings.erase.question')}
          consequence={`${unsentWords}\n\n${t('settings.erase.consequence')}`}
          confirmLabel={t('settings.erase.confirm')}
          onConfirm={erase}
          onClose={() => setStep(undefined)}
        />
      )}
    </Card>
  );
}
