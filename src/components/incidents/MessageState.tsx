import { useState, type ReactElement } from 'react';
import { deleteMessage, retryMessage } from '@/core/outbox/messageActions';
import type { OwnMessage } from '@/domain/outbox/messages';
import { isUnsent, type OwnReport } from '@/domain/outbox/ownReport';
import { isSkippable } from '@/domain/outbox/waits';
import { failureWords } from '@/helpers/deliveryWords';
import { messageStateWords } from '@/helpers/messageWords';
import { useFormat } from '@/hooks/useFormat';
import { useConnection } from '@/stores/connection';
import { useMyReports } from '@/stores/myReports';
import { QuestionSheet } from '../sheets/QuestionSheet';
import { showToast } from '../toasts/showToast';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Inline, Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { MESSAGE_LOOKS } from './looks';

/** Where a message has got to, and what can be done about one that has not gone. */
export function MessageState({ report, message }: { report: OwnReport; message: OwnMessage }): ReactElement {
  const format = useFormat();
  const { t } = format;
  const { state, wait } = message;
  const isInFlight = useMyReports(
    ({ sending }) => sending?.part === 'message' && sending.messageKey === message.key,
  );
  const isConnected = useConnection((connection) => connection.isConnected);
  const [isAsking, setIsAsking] = useState(false);
  const [stateAtFirst] = useState(state);
  const isReportUnsent = isUnsent(report);
  const words = messageStateWords({ message, isInFlight, isReportUnsent, isConnected }, format);
  useAnnouncement(state === stateAtFirst ? undefined : words);

  async function retry(): Promise<void> {
    const failure = failureWords(await retryMessage(report.key, message.key), format);
    if (failure) showToast(failure);
  }
  async function remove(): Promise<void> {
    if (!(await deleteMessage(report.key, message.key))) showToast(t('report.actions.deleteFailed'));
  }

  const isHeldUp = state === 'waiting' && (isReportUnsent || !isConnected || !!wait);
  const canDelete = !isInFlight && (state === 'refused' || isHeldUp);
  const canRetry = canDelete && !isReportUnsent && (!wait || isSkippable(wait));
  // Left open, the question would come back by itself when the attempt ends.
  if (isAsking && !canDelete) setIsAsking(false);

  const { icon, tone } = MESSAGE_LOOKS[state];
  return (
    <Stack gap="sm">
      <Inline gap="xs" role="status">
        <Icon name={icon} color={tone} size="small" />
        <Text variant="label" color={tone} isMedium fills testID="message-state">
          {words}
        </Text>
      </Inline>
      {canDelete && (
        <Inline wraps>
          {canRetry && (
            <Chip icon="refresh" label={t('common.retry')} onPress={retry} testID="message-retry" />
          )}
          <Chip
            icon="trash-outline"
            label={t('report.actions.delete.confirm')}
            onPress={() => setIsAsking(true)}
            testID="message-delete"
          />
        </Inline>
      )}
      {isAsking && (
        <QuestionSheet
          question={t('followUp.delete.question')}
          consequence={t(`followUp.delete.${message.failedOn ? 'mayHaveArrived' : 'consequence'}`)}
          confirmLabel={t('report.actions.delete.confirm')}
          onConfirm={remove}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Stack>
  );
}
