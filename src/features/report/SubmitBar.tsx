import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { MAX_UNSENT_REPORTS } from '@/domain/outbox/ownReport';
import { useFormat } from '@/hooks/useFormat';
import { useDraft } from '@/stores/draft';
import { makeStyles, size, space } from '@/theme';

export function SubmitBar({ isPinned, onSubmit }: { isPinned: boolean; onSubmit: () => void }): ReactElement {
  const { t } = useFormat();
  const styles = useStyles();
  const isSubmitting = useDraft((state) => state.isSubmitting);
  const setback = useDraft((state) => state.setback);
  const isUnsaved = useDraft((state) => state.isUnsaved);

  let problem = isUnsaved ? t('report.setback.draftUnsaved') : undefined;
  if (setback && setback.reason !== 'faults') {
    problem = setback.message || t(`report.setback.${setback.reason}`, { max: MAX_UNSENT_REPORTS });
  }
  return (
    <Stack gap="xs" style={isPinned && styles.pinned}>
      <FieldError message={problem} />
      <Text variant="caption" color="secondary">
        {t('report.publicNote')}
      </Text>
      <Button
        kind="primary"
        label={t('report.submit')}
        isBusy={isSubmitting}
        onPress={onSubmit}
        testID="report-submit"
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pinned: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderTopWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
}));
