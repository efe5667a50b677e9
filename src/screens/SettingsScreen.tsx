import type { ReactElement } from 'react';
import { Page } from '@/components/ui/Page';
import { Preferences } from '@/features/settings/Preferences';
import { PrivacyCard } from '@/features/settings/PrivacyCard';
import { RoadCredit } from '@/features/settings/RoadCredit';
import { TryPosition } from '@/features/settings/TryPosition';

export function SettingsScreen(): ReactElement {
  return (
    <Page>
      <Preferences />
      <PrivacyCard />
      <RoadCredit />
      <TryPosition />
    </Page>
  );
}
