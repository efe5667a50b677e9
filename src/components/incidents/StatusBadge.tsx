import type { ReactElement } from 'react';
import type { ShownStatus } from '@/domain/outbox/ownReport';
import { useFormat } from '@/hooks/useFormat';
import { Badge } from '../ui/Badge';
import { STATUS_LOOKS } from './looks';

export function StatusBadge({ status }: { status: ShownStatus }): ReactElement {
  const { t } = useFormat();
  return <Badge label={t(`history.status.${status}`)} {...STATUS_LOOKS[status]} testID="incident-status" />;
}
