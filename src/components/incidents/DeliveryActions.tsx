import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import {
  deleteRefusedPhotos,
  deleteReport,
  editRefusedReport,
  sendWithoutPhotos,
  tryNow,
} from '@/core/outbox/reportActions';
import {
  isUnsent,
  needsSending,
  photosThatAre,
  waitingPhotos,
  type OwnReport,
} from '@/domain/outbox/ownReport';
import { isSkippable } from '@/domain/outbox/waits';
import { failureWords } from '@/helpers/deliveryWords';
import { useDelivery } from '@/hooks/useDelivery';
import { useFormat } from '@/hooks/useFormat';
import { currentDraft } from '@/stores/draft';
import { QuestionSheet } from '../sheets/QuestionSheet';
import { showToast } from '../toasts/showToast';
import { Chip } from '../ui/Chip';
import { Inline } from '../ui/layout';

type Question = 'delete' | 'replaceDraft' | 'dropPhotos' | 'deletePhotos';

interface Props {
  report: OwnReport;
  onDeleted?: () => void;
}

/** What the user can do about a report that has not all gone. Key it by the report in a recycled row. */
export function DeliveryActions({ report, onDeleted }: Props): ReactElement | null {
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const { job, isConnected } = useDelivery(report);
  const [question, setQuestion] = useState<Question>();
  const { key, refusal, wait } = report;

  async function send(): Promise<void> {
    const words = failureWords(await tryNow(key), format);
    if (words) showToast(words);
  }
  async function edit(): Promise<void> {
    const result = await editRefusedReport(key);
    if (result === 'inForm') navigation.navigate('Tabs', { screen: 'Report' }, { pop: true });
    else showToast(t(result === 'arrived' ? 'report.actions.hadArrived' : 'common.saveFailed'));
  }
  async function remove(): Promise<void> {
    if (await deleteReport(key)) onDeleted?.();
    else showToast(t('report.actions.deleteFailed'));
  }

  const isHeldUp = needsSending(report) && !job && (wait ? isSkippable(wait) : !isConnected);
  const isSlowedByPhotos =
    isUnsent(report) &&
    !refusal &&
    !report.isTextFirst &&
    report.unanswered > 0 &&
    waitingPhotos(report).length > 0;
  const hasRefusedPhotos = photosThatAre(report, 'refused').length > 0;
  const canDelete = isUnsent(report) && !job;
  const answers: Record<Question, false | (() => unknown)> = {
    delete: canDelete && remove,
    replaceDraft: canDelete && edit,
    dropPhotos: isSlowedByPhotos && (() => sendWithoutPhotos(key)),
    deletePhotos: hasRefusedPhotos && (() => deleteRefusedPhotos(key)),
  };
  const answer = question && answers[question];
  // Left open, the question would come back by itself, over anything, when the attempt ends.
  if (question && !answer) setQuestion(undefined);
  if (!isHeldUp && !Object.values(answers).some(Boolean)) return null;

  return (
    <Inline wraps>
      {isHeldUp && <Chip icon="paper-plane-outline" label={t('report.actions.sendNow')} onPress={send} />}
      {isSlowedByPhotos && (
        <Chip
          icon="flash-outline"
          label={t('report.actions.dropPhotos.confirm')}
          onPress={() => setQuestion('dropPhotos')}
        />
      )}
      {refusal && (
        <Chip
          icon="create-outline"
          label={t('report.actions.edit')}
          onPress={() => (currentDraft() ? setQuestion('replaceDraft') : edit())}
        />
      )}
      {(refusal || hasRefusedPhotos) && (
        <Chip icon="refresh" label={t('common.retry')} onPress={send} testID="retry" />
      )}
      {(canDelete || hasRefusedPhotos) && (
        <Chip
          icon="trash-outline"
          label={t('report.actions.delete.confirm')}
          onPress={() => setQuestion(canDelete ? 'delete' : 'deletePhotos')}
        />
      )}
      {question && answer && (
        <QuestionSheet
          question={t(`report.actions.${question}.question`)}
          consequence={t(
            question === 'delete' && report.unanswered > 0
              ? 'report.actions.mayHaveArrived'
              : `report.actions.${question}.consequence`,
          )}
          confirmLabel={t(`report.actions.${question}.confirm`)}
          onConfirm={answer}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </Inline>
  );
}
