import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useFormat } from '@/hooks/useFormat';
import { RetryButton } from './RetryButton';
import { Page } from './ui/Page';
import { StateMessage } from './ui/StateMessage';

export function ScreenFailure({
  resetErrorBoundary,
}: Pick<FallbackProps, 'resetErrorBoundary'>): ReactElement {
  const { t } = useFormat();
  return (
    <Page>
      <StateMessage
        icon="construct-outline"
        title={t('common.screenFailed')}
        detail={t('common.screenFailedDetail')}
      >
        <RetryButton kind="primary" onPress={() => resetErrorBoundary()} />
      </StateMessage>
    </Page>
  );
}

/** Keeps a fault in one screen from taking the tabs and SOS down with it. */
export function ScreenGuard({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>;
}
