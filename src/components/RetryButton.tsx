import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { Button, type ButtonProps } from './ui/Button';

export function RetryButton(props: Pick<ButtonProps, 'kind' | 'isBusy' | 'onPress'>): ReactElement {
  const { t } = useFormat();
  return <Button icon="refresh" label={t('common.retry')} testID="retry" {...props} />;
}
