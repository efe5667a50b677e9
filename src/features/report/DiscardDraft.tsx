import { useState, type ReactElement } from 'react';
import { QuestionSheet } from '@/components/sheets/QuestionSheet';
import { Button } from '@/components/ui/Button';
import { discardDraft } from '@/core/drafting/editDraft';
import { useFormat } from '@/hooks/useFormat';
import { useDraft } from '@/stores/draft';

export function DiscardDraft(): ReactElement | null {
  const { t } = useFormat();
  const canDiscard = useDraft((state) => state.draft !== undefined && !state.isSubmitting);
  const [isAsking, setIsAsking] = useState(false);
  if (!canDiscard) return null;
  return (
    <>
      <Button
        kind="link"
        icon="trash-outline"
        label={t('report.discard.confirm')}
        onPress={() => setIsAsking(true)}
        testID="report-discard"
      />
      {isAsking && (
        <QuestionSheet
          question={t('report.discard.question')}
          consequence={t('report.discard.consequence')}
          confirmLabel={t('report.discard.confirm')}
          onConfirm={discardDraft}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
