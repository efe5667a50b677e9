import { Component, type ReactNode } from 'react';
import { i18n } from '@/i18n';
import { RetryButton } from './RetryButton';
import { Page } from './ui/Page';
import { StateMessage } from './ui/StateMessage';

/** Keeps a fault in one screen from taking the tabs and SOS down with it. */
export class ScreenGuard extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? (
      <ScreenFailure onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

export function ScreenFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Page>
      <StateMessage
        icon="construct-outline"
        title={i18n.t('common.screenFailed')}
        detail={i18n.t('common.screenFailedDetail')}
      >
        <RetryButton kind="primary" onPress={onRetry} />
      </StateMessage>
    </Page>
  );
}
