import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';
import { Notices } from '@/features/alerts/Notices';
import { SpeedCard } from '@/features/alerts/SpeedCard';

export function AlertsScreen(): ReactElement {
  return (
    <Page>
      <SpeedCard />
      <Notices />
    </Page>
  );
}
