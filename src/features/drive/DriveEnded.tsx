import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { StateMessage } from '@/components/ui/StateMessage';
import { useFormat } from '@/hooks/useFormat';
import { useDraft } from '@/stores/draft';
import { useDrive } from '@/stores/drive';
import { ReportButton } from './DriveControls';

export function DriveEnded({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useFormat();
  const ending = useDrive((state) => state.ending);
  const hasUnsentReport = useDraft(({ draft }) => draft !== undefined);
  return (
    <Page testID="drive-ended">
      <StateMessage
        icon="flag-outline"
        title={t('drive.ended.title')}
        detail={ending && t(`drive.ended.${ending}`)}
      />
      {hasUnsentReport && (
        <Inline>
          <ReportButton />
        </Inline>
      )}
      <Button
        kind={hasUnsentReport ? 'raised' : 'primary'}
        label={t('drive.ended.done')}
        onPress={onDone}
        testID="drive-done"
      />
    </Page>
  );
}
