import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import { ScreenFailure } from '@/components/ScreenGuard';
import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';
import { useFormat } from '@/hooks/useFormat';
import type { LaterParts } from './laterParts';

/** Filled in by the app's start-up. `retry` is set while the parts have failed to load. */
export const useLaterParts = create<{ parts?: LaterParts; retry?: () => void }>(() => ({}));

/** The screen for this route, or its outline until it has loaded. */
export function LaterScreen(): ReactElement {
  const { t } = useFormat();
  const { parts, retry } = useLaterParts();
  const { name } = useRoute();
  const Screen = parts?.screens[name as keyof LaterParts['screens']];
  if (Screen) return <Screen />;
  if (retry) return <ScreenFailure resetErrorBoundary={retry} />;
  return (
    <Page>
      <Skeleton label={t('common.loading')} />
    </Page>
  );
}
