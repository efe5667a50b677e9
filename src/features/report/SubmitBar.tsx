import { useEffect, type ReactElement } from 'react';
import { DirectionSegments } from '@/components/road/DirectionSegments';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { chooseDirection } from '@/core/drafting/editDraft';
import { MAX_UNSENT_REPORTS } from '@/domain/outbox/ownReport';
import { useFormat } from '@/hooks/useFormat';
import { useIsTyping } from '@/hooks/useIsTyping';
import { useDraft } from '@/stores/draft';
import { makeStyles, size, space } from '@/theme';
import { useAnsweredBySubmit, useAsksDirection } from './useDraftPlace';

/** It does not block Submit. With the keyboard open there is no room for it. */
function DirectionQuestion(): ReactElement | null {
  const { t } = useFormat();
  const direction = useDraft((state) => state.draft?.direction);
  const isAsked = useAsksDirection();
  useEffect(() => () => useAnsweredBySubmit.setState(false), []);
  if (useIsTyping() || !isAsked) return null;
  return (
    <>
      <Text variant="label" color="warning" isMedium>
        {t('report.place.whichSide')}
      </Text>
      <DirectionSegments
        value={direction}
        onChange={(chosen) => {
          useAnsweredBySubmit.setState(true);
          chooseDirection(chosen);
        }}
        testIDPrefix="report"
      />
    </>
  );
}

export function SubmitBar({ isPinned, onSubmit }: { isPinned: boolean; onSubmit: () => void }): ReactElement {
  const { t } = useFormat();
  const styles = useStyles();
  const isSubmitting = useDraft((state) => state.isSubmitting);
  const problem = useDraft((state) => state.problem);
  const isUnsaved = useDraft((state) => state.isUnsaved);

  let message = isUnsaved ? t('report.problem.draftUnsaved') : undefined;
  if (problem && problem.reason !== 'faults') {
    message = problem.message || t(`report.problem.${problem.reason}`, { max: MAX_UNSENT_REPORTS });
  }
  return (
    <Stack gap="xs" style={isPinned && styles.pinned}>
      <DirectionQuestion />
      <FieldError message={message} />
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
