import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './ui/Button';

export function RetryButton(props: Pick<ButtonProps, 'kind' | 'isBusy' | 'onPress'>): ReactElement {
  const { t } = useTranslation();
  return <Button icon="refresh" label={t('common.retry')} testID="retry" {...props} />;
}
