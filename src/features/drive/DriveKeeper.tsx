import { useEffect, useEffectEvent, useSyncExternalStore, type ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useIsTyping } from '@/hooks/useIsTyping';
import type { ScreenName } from '@/lib/routes';
import { isInFront, onFrontChange } from '@/services/device/foreground';
import { stayAwake } from '@/services/device/stayAwake';
import { useDrive } from '@/stores/drive';
import { makeStyles, radius, size, space } from '@/theme';
import { DriveText } from './driveText';

interface Props {
  screen: ScreenName;
  onOpen: () => void;
}

/**
 * Stands above every screen. It brings back a drive that outlived the app, keeps the display on wherever a
 * passenger goes, since a locked phone may fall silent, and offers the way back.
 */
export function DriveKeeper({ screen, onOpen }: Props): ReactElement | null {
  const { t } = useFormat();
  const styles = useStyles();
  const isRunning = useDrive(({ drive }) => drive !== undefined);
  const isTyping = useIsTyping();
  // A browser lets go of the display each time that the page is hidden.
  const isOnShow = useSyncExternalStore(onFrontChange, isInFront);
  useEffect(() => (isRunning && isOnShow ? stayAwake() : undefined), [isRunning, isOnShow]);

  const resume = useEffectEvent(() => isRunning && screen === 'Plan' && onOpen());
  useEffect(() => void resume(), []);

  // Plan has a button for it.
  if (!isRunning || isTyping || screen === 'Drive' || screen === 'Plan') return null;
  return (
    <Touchable style={styles.bar} onPress={onOpen} testID="drive-resume">
      <Icon name="navigate" color="accent" />
      <DriveText color="accent" isMedium fills>
        {t('drive.resume')}
      </DriveText>
      <Icon name="chevron-forward" color="accent" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    minHeight: size.target,
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
}));
