import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { StateMessage } from '@/components/ui/StateMessage';
import { useFormat } from '@/hooks/useFormat';
import { takeOverAgain } from '@/services/device/soleCopy';

/** Stands in for every screen once a newer browser tab has taken over. */
export function OpenElsewhere(): ReactElement {
  const { t } = useFormat();
  return (
    <Page testID="open-elsewhere">
      <StateMessage
        icon="albums-outline"
        title={t('common.elsewhere.title')}
        detail={t('common.elsewhere.detail')}
      >
        <Button
          kind="primary"
          label={t('common.elsewhere.useHere')}
          onPress={takeOverAgain}
          testID="use-here"
        />
      </StateMessage>
    </Page>
  );
}
