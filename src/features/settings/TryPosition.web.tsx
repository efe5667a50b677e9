import { useState, type ReactElement } from 'react';
import { DirectionSegments } from '@/components/road/DirectionSegments';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { changePositionSource } from '@/core/position/gpsDemand';
import { pretendDrive, type Drive } from '@/core/position/pretendDrive';

const STARTS = { early: 0.04, middle: 0.5, late: 0.85 };
const SPEEDS_KMH = ['0', '80', '130'] as const;

function DriveChoices({ onClose }: { onClose: () => void }): ReactElement {
  const format = useFormat();
  const { t } = format;
  const [start, setStart] = useState<keyof typeof STARTS>('middle');
  const [direction, setDirection] = useState<Drive['direction']>('UP');
  const [speed, setSpeed] = useState<(typeof SPEEDS_KMH)[number]>('80');

  function finish(drive?: Drive): void {
    void changePositionSource(drive && pretendDrive(drive));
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
        onPress={() => finish({ share: STARTS[start], direction, speedKmh: Number(speed) })}
        testID="try-position-start"
      />
      <Button label={t('settings.tryPosition.stop')} onPress={() => finish()} />
    </>
  );
}

/** The demo's visitor is not on the expressway, and can pretend to be. */
export function TryPosition(): ReactElement {
  const { t } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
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
          <DriveChoices onClose={close} />
        </Sheet>
      )}
    </>
  );
}
