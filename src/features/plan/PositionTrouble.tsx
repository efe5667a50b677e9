import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/useFormat';
import type { PositionStatus } from '@/stores/position';
import { Banner } from '@/components/ui/Banner';
import { AllowLocationButton } from '@/components/road/AllowLocationButton';

/** Why there is no km to show. */
export function PositionTrouble({ status }: { status: Exclude<PositionStatus, 'located'> }): ReactElement {
  const { t } = useFormat();
  const tone = status === 'searching' || status === 'unasked' ? 'neutral' : 'warning';
  return (
    <Banner tone={tone} icon="locate-outline" title={t(`road.position.${status}`)}>
      <AllowLocationButton status={status} />
    </Banner>
  );
}
