import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { startSampleDrive } from '@/core/drive/sampleDrive';
import { useFormat } from '@/hooks/useFormat';
import { useDrive } from '@/stores/drive';

/** The demo's visitor is not on the expressway, and can still hear a whole drive. */
export function SampleDrive(): ReactElement | null {
  const { t } = useFormat();
  const navigation = useNavigation();
  function start(): void {
    startSampleDrive();
    navigation.navigate('Drive');
  }
  // It would take the place of a real one.
  if (useDrive(({ drive }) => drive?.hasJoined)) return null;
  return (
    <Button
      kind="link"
      icon="play-circle-outline"
      label={t('drive.sample')}
      onPress={start}
      testID="drive-sample"
    />
  );
}
