import type { ReactElement } from 'react';
import type { OwnReport } from '@/domain/outbox/ownReport';
import { isClosed, isStranding } from '@/domain/report/followUp';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/theme';
import { Card } from '../ui/Card';
import { IconSquare } from '../ui/Icon';
import { Inline, Stack } from '../ui/layout';
import { Text } from '../ui/Text';

// docs/safety.md gives the source of each step.
const GUIDES = {
  BREAKDOWN: {
    regulation: 28,
    steps: [
      ['hazardLights', 'flash-outline'],
      ['barrier', 'walk-outline'],
      ['triangle', 'triangle-outline'],
    ],
  },
  ACCIDENT: {
    regulation: 29,
    steps: [
      ['hurt', 'medkit-outline'],
      ['warn', 'triangle-outline'],
      ['pullOver', 'car-outline'],
      ['stay', 'walk-outline'],
    ],
  },
  FIRE: {
    regulation: undefined,
    steps: [
      ['getOut', 'key-outline'],
      ['keepAway', 'walk-outline'],
      ['callFire', 'call-outline'],
      ['tanker', 'logo-no-smoking'],
    ],
  },
} as const;

export function SafetySteps({ report }: { report: OwnReport }): ReactElement | null {
  const { t } = useFormat();
  const { isLargeText } = useTheme();
  const { type } = report.content;
  if (!isStranding(type) || isClosed(report)) return null;

  const { steps, regulation } = GUIDES[type];
  return (
    <Card title={t('followUp.safety.title')}>
      <Stack gap={isLargeText ? 'lg' : 'sm'} role="list">
        {steps.map(([step, icon]) => (
          <Inline key={step} gap="md" role="listitem" accessible testID="safety-step">
            {!isLargeText && <IconSquare name={icon} tone="warning" />}
            <Text variant="label" isMedium fills>
              {t(`followUp.safety.${step}`)}
            </Text>
          </Inline>
        ))}
      </Stack>
      <Text variant="caption" color="muted">
        {regulation
          ? t('followUp.safety.source.rules', { number: regulation })
          : t('followUp.safety.source.fire')}
      </Text>
    </Card>
  );
}
