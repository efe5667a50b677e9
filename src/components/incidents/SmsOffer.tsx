import { useState, type ReactElement } from 'react';
import type { OwnReport } from '@/domain/outbox/ownReport';
import { smsOf, smsRecipient } from '@/domain/report/sms';
import { formatFor } from '@/helpers/format';
import { endName } from '@/helpers/placeWords';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { composeSms } from '@/services/device/sms';
import { copy } from '../share';
import { Button, IconButton } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { Inline, Stack } from '../ui/layout';
import { Text } from '../ui/Text';

/** The user sends it, from the phone's own composer. It never counts as delivery. */
export function SmsOffer({ report: { content } }: { report: OwnReport }): ReactElement {
  const { t } = useFormat();
  const road = useRoad();
  const [step, setStep] = useState<'opened' | 'failed'>();
  const recipient = smsRecipient(road.smsNumber);
  const towards = content.direction && endName(road, content.direction, formatFor('en', 'km'));
  const text = smsOf(content, { road: road.name, towards });

  async function compose(): Promise<void> {
    setStep('opened');
    if (!(await composeSms(recipient, text))) setStep('failed');
  }

  return (
    <Stack gap="xs">
      <Button
        kind="raised"
        icon="chatbox-ellipses-outline"
        label={t('followUp.sms.button')}
        onPress={compose}
        testID="report-sms"
      />
      <Text variant="caption" isCentred>
        {t(step ? 'followUp.sms.notDelivery' : `followUp.sms.${recipient ? 'toOperator' : 'toAnyone'}`)}
      </Text>
      <FieldError message={step === 'failed' ? t('followUp.sms.failed') : undefined} />
      {/* A browser cannot tell that no composer opened, so the text is always there to copy. */}
      {step && (
        <Inline>
          <Stack fills>
            {recipient && (
              <Text variant="label" isMedium>
                {t('followUp.sms.number', { number: recipient })}
              </Text>
            )}
            <Text variant="label" selectable testID="report-sms-text">
              {text}
            </Text>
          </Stack>
          <IconButton icon="copy-outline" label={t('common.copy')} onPress={() => copy(text)} />
        </Inline>
      )}
    </Stack>
  );
}
