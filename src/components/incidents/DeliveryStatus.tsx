import type { ReactElement } from 'react';
import { photosThatAre, type OwnReport } from '@/domain/outbox/ownReport';
import { deliveryLines } from '@/helpers/deliveryWords';
import { useDelivery } from '@/hooks/useDelivery';
import { useFormat } from '@/hooks/useFormat';
import { Text } from '../ui/Text';

export function DeliveryStatus({ report }: { report: OwnReport }): ReactElement | null {
  const lines = deliveryLines(useDelivery(report), useFormat());
  if (lines.length === 0) return null;
  return (
    <Text
      variant="label"
      color={report.refusal || photosThatAre(report, 'refused').length > 0 ? 'danger' : 'secondary'}
      testID="delivery-status"
    >
      {lines.join('\n')}
    </Text>
  );
}
