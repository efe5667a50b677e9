import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShownStatus } from '@/domain/outbox/ownReport';
import { Badge } from '../ui/Badge';
import { STATUS_LOOKS } from './looks';

export function StatusBadge({ status }: { status: ShownStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`history.status.${status}`)} {...STATUS_LOOKS[status]} testID="incident-status" />;
}
