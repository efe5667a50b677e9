import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { copy, share } from '../share';
import { Button } from '../ui/Button';
import { Columns, Stack } from '../ui/layout';
import { Text } from '../ui/Text';

interface Props {
  reference: string;
  /** What and where, to go with the number when it is shared. */
  summary: string;
  isLarge?: boolean;
  testID: string;
}

export function ReferenceNumber({ reference, summary, isLarge, testID }: Props): ReactElement {
  const { t } = useFormat();
  return (
    <Stack gap="sm">
      <Stack>
        <Text variant="label" color="secondary">
          {t('history.reference')}
        </Text>
        <Text variant={isLarge ? 'display' : 'heading'} selectable testID={testID}>
          {reference}
        </Text>
      </Stack>
      <Columns>
        <Button icon="copy-outline" label={t('common.copy')} onPress={() => copy(reference)} />
        <Button
          icon="share-social-outline"
          label={t('common.share')}
          onPress={() => share(`${summary}\n${t('history.reference')}: ${reference}`)}
        />
      </Columns>
    </Stack>
  );
}
