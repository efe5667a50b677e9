import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { isUnsent, needsSending, waitingPhotos, type OwnReport } from '@/domain/outbox/ownReport';
import { useDelivery } from '@/hooks/useDelivery';
import {
  deleteReport,
  editRefusedReport,
  retryReport,
  sendNow,
  sendWithoutPhotos,
} from '@/core/outbox/reportActions';
import { useFormat } from '@/hooks/useFormat';
import { currentDraft } from '@/stores/draft';
import { QuestionSheet } from '../sheets/QuestionSheet';
import { showToast } from '../toasts';
import { Chip } from '../ui/Chip';
import { Inline } from '../ui/layout';

type Question = 'delete' | 'replaceDraft';

interface Props {
  report: OwnReport;
  onDeleted?: () => void;
}

/** What the user can do about a report that has not all gone. Key it by the report in a recycled row. */
export function DeliveryActions({ report, onDeleted }: Props): ReactElement | null {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { job, isConnected } = useDelivery(report);
  const [question, setQuestion] = useState<Question>();
  const { key, refusal, wait } = report;

  async function edit(): Promise<void> {
    if (await editRefusedReport(key)) navigation.navigate('Tabs', { screen: 'Report' }, { pop: true });
    else showToast(t('common.saveFailed'));
  }
  async function remove(): Promise<void> {
    if (await deleteReport(key)) onDeleted?.();
    else showToast(t('report.actions.deleteFailed'));
  }

  const isHeldUp =
    needsSending(report) && !job && (!isConnected || (wait !== undefined && wait.cause !== 'asked'));
  const isSlowedByPhotos =
    isUnsent(report) &&
    !refusal &&
    !report.isTextFirst &&
    report.unanswered > 0 &&
    waitingPhotos(report).length > 0;
  const canDelete = isUnsent(report) && !job;
  // Left open, the question would come back by itself, over anything, when the attempt ends.
  if (question && !canDelete) setQuestion(undefined);
  if (!isHeldUp && !isSlowedByPhotos && !canDelete) return null;

  return (
    <Inline wraps>
      {isHeldUp && (
        <Chip
          icon="paper-plane-outline"
          label={t('report.actions.sendNow')}
          onPress={() => (isConnected ? sendNow(key) : showToast(t('report.actions.stillOffline')))}
        />
      )}
      {isSlowedByPhotos && (
        <Chip
          icon="flash-outline"
          label={t('report.actions.sendWithoutPhotos')}
          onPress={() => sendWithoutPhotos(key)}
        />
      )}
      {refusal && (
        <>
          <Chip
            icon="create-outline"
            label={t('report.actions.edit')}
            onPress={() => (currentDraft() ? setQuestion('replaceDraft') : edit())}
          />
          <Chip icon="refresh" label={t('common.retry')} onPress={() => retryReport(key)} testID="retry" />
        </>
      )}
      {canDelete && (
        <Chip
          icon="trash-outline"
          label={t('report.actions.delete.confirm')}
          onPress={() => setQuestion('delete')}
        />
      )}
      {question && (
        <QuestionSheet
          question={t(`report.actions.${question}.question`)}
          consequence={t(
            question === 'delete' && report.unanswered > 0
              ? 'report.actions.mayHaveArrived'
              : `report.actions.${question}.consequence`,
          )}
          confirmLabel={t(`report.actions.${question}.confirm`)}
          onConfirm={question === 'delete' ? remove : edit}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </Inline>
  );
}
