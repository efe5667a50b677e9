import type { ReactElement } from 'react';
import type { OwnReport } from '@/domain/outbox/ownReport';
import { deliveryLines } from '@/helpers/deliveryWords';
import { useDelivery } from '@/hooks/useDelivery';
import { useFormat } from '@/hooks/useFormat';
import { Text } from '../ui/Text';

export function DeliveryStatus({ report }: { report: OwnReport }): ReactElement | null {
  const lines = deliveryLines(useDelivery(report), useFormat());
  if (lines.length === 0) return null;
  const isRefused =
    report.refusal || [...report.photos, ...report.messages].some(({ state }) => state === 'refused');
  return (
    <Text variant="label" color={isRefused ? 'danger' : 'secondary'} testID="delivery-status">
      {lines.join('\n')}
    </Text>
  );
}
