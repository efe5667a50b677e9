import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Stack } from '@/components/ui/layout';
import { AheadCard } from '@/features/drive/AheadCard';
import { DriveControls } from '@/features/drive/DriveControls';
import { DriveEnded } from '@/features/drive/DriveEnded';
import { SpeedHero } from '@/features/drive/SpeedHero';
import { ExitCard, TollAndFuel } from '@/features/drive/TripTiles';
import { useDrive } from '@/stores/drive';
import { space } from '@/theme';

export function DriveScreen(): ReactElement {
  const navigation = useNavigation();
  const isRunning = useDrive(({ drive }) => drive !== undefined);
  const leave = (): void => void (navigation.isFocused() && navigation.goBack());
  if (!isRunning) return <DriveEnded onDone={leave} />;
  return (
    <Stack fills>
      {/* It all fits at 360×640. On a smaller screen the figures scroll, and the controls stay. */}
      <ScrollView contentContainerStyle={styles.fill} bounces={false} testID="drive-figures">
        <SpeedHero />
        <Stack gap="sm" style={[styles.fill, styles.cards]}>
          <AheadCard />
          <ExitCard />
          <TollAndFuel />
        </Stack>
      </ScrollView>
      <Stack style={styles.controls}>
        <DriveControls onEnded={leave} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  cards: { paddingHorizontal: space.md, paddingTop: space.sm },
  controls: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
