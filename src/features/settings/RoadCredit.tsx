import type { ReactElement } from 'react';
import { DemoNote } from '@/components/road/DemoNote';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';

export function RoadCredit(): ReactElement {
  const { t, inLanguage } = useFormat();
  const { name, nameHi, attribution } = useRoad();
  return (
    <Card title={t('settings.roadData')}>
      <Text variant="label" color="secondary">
        {[inLanguage(name, nameHi), attribution ?? t('settings.fromOperator')].filter(Boolean).join('\n')}
      </Text>
      <DemoNote />
    </Card>
  );
}
