import { useState, type ReactElement } from 'react';
import type { Direction } from '@contract/fields';
import { DirectionSegments } from '@/components/road/DirectionSegments';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/layout';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import {
  changePretence,
  startPretending,
  stopPretending,
  usePretence,
  type Pretence,
} from '@/core/position/pretendDrive';
import { opposite } from '@/domain/road/chainage';
import { useFormat } from '@/hooks/useFormat';
import { currentRoad, lineOf } from '@/stores/reference';

const STARTS = { early: 0.04, middle: 0.5, late: 0.85 };
const SPEEDS_KMH = ['0', '80', '130'] as const;

function StartChoices({ onClose }: { onClose: () => void }): ReactElement {
  const format = useFormat();
  const { t } = format;
  const [start, setStart] = useState<keyof typeof STARTS>('middle');
  const [direction, setDirection] = useState<Direction>('UP');
  const [speed, setSpeed] = useState<(typeof SPEEDS_KMH)[number]>('80');

  function begin(): void {
    const { startM, endM } = lineOf(currentRoad());
    const share = direction === 'UP' ? STARTS[start] : 1 - STARTS[start];
    startPretending(startM + share * (endM - startM), { direction, pace: Number(speed), hasGps: true });
    onClose();
  }

  return (
    <>
      <Text variant="label" color="secondary">
        {t('settings.tryPosition.detail')}
      </Text>
      <Segments
        label={t('settings.tryPosition.where')}
        options={(['early', 'middle', 'late'] as const).map((value) => ({
          value,
          label: t(`settings.tryPosition.${value}`),
        }))}
        value={start}
        onChange={setStart}
      />
      <DirectionSegments value={direction} onChange={setDirection} testIDPrefix="try-position" />
      <Segments
        label={t('alerts.speed')}
        options={SPEEDS_KMH.map((value) => ({ value, label: format.speed(Number(value)) }))}
        value={speed}
        onChange={setSpeed}
      />
      <Button
        kind="primary"
        label={t('settings.tryPosition.start')}
        onPress={begin}
        testID="try-position-start"
      />
    </>
  );
}

function Controls({ direction, pace, hasGps }: Pretence): ReactElement {
  const { t, speed } = useFormat();
  const paces = [
    ...[80, 130].map((kmh) => ({ pace: kmh, label: speed(kmh) })),
    { pace: 0, label: t('settings.tryPosition.halt') },
    { pace: 'walking' as const, label: t('settings.tryPosition.walk') },
  ];
  return (
    <Card title={t('settings.tryPosition.running')}>
      <Inline wraps>
        {paces.map((each) => (
          <Chip
            key={each.pace}
            label={each.label}
            isOn={each.pace === pace}
            onPress={() => changePretence({ pace: each.pace })}
            testID={`try-pace-${each.pace}`}
          />
        ))}
        <Chip
          icon="return-down-back-outline"
          label={t('settings.tryPosition.turn')}
          onPress={() => changePretence({ direction: opposite(direction) })}
          testID="try-turn"
        />
        <Chip
          label={t('settings.tryPosition.loseGps')}
          isOn={!hasGps}
          onPress={() => changePretence({ hasGps: !hasGps })}
          testID="try-lose-gps"
        />
      </Inline>
      <Button label={t('settings.tryPosition.stop')} onPress={stopPretending} />
    </Card>
  );
}

/** The demo's visitor is not on the expressway, and can pretend to be. */
export function TryPosition(): ReactElement {
  const { t } = useFormat();
  const pretence = usePretence();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  if (pretence) return <Controls {...pretence} />;
  return (
    <>
      <Button
        kind="raised"
        icon="navigate-outline"
        label={t('settings.tryPosition.title')}
        onPress={() => setIsOpen(true)}
        testID="try-position"
      />
      {isOpen && (
        <Sheet title={t('settings.tryPosition.title')} onClose={close}>
          <StartChoices onClose={close} />
        </Sheet>
      )}
    </>
  );
}
