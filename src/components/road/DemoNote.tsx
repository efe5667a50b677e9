import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { Text } from '../ui/Text';

export function DemoNote(): ReactElement | null {
  const { t } = useFormat();
  if (!useRoad().demo) return null;
  return (
    <Text variant="caption" color="muted">
      {t('road.demoNote')}
    </Text>
  );
}
