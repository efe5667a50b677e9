import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoad } from '@/hooks/useRoad';
import { Text } from '../ui/Text';

export function DemoNote(): ReactElement | null {
  const { t } = useTranslation();
  if (!useRoad().demo) return null;
  return (
    <Text variant="caption" color="muted">
      {t('road.demoNote')}
    </Text>
  );
}
