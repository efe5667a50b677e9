import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { limitFor } from '@/core/speed/speedLimit';
import { usableSpeedKmh } from '@/domain/speed/speedRule';
import { useFormat } from '@/hooks/useFormat';
import { useDrive } from '@/stores/drive';
import { selectHere, usePosition } from '@/stores/position';
import { makeStyles, radius, size, space, typeScale } from '@/theme';
import { DriveText, Reading } from './driveText';

const useLimitKmh = (): number | undefined => usePosition((state) => limitFor(selectHere(state)).limitKmh);

function Speed(): ReactElement {
  const { t, speedBeside } = useFormat();
  const limitKmh = useLimitKmh();
  const speedKmh = usePosition((state) => {
    const here = selectHere(state);
    return here && usableSpeedKmh(here);
  });
  const voiceTrouble = useDrive(({ drive, lacksVoice }) =>
    drive?.isMuted ? 'muted' : lacksVoice && 'noVoice',
  );
  const isOver = speedKmh !== undefined && speedKmh > (limitKmh ?? Infinity);
  const note = isOver ? t('alerts.over') : t(voiceTrouble ? `drive.${voiceTrouble}` : 'alerts.speed');
  const color = isOver ? 'heroDanger' : 'heroLabel';
  return (
    <Stack fills accessible>
      <Reading
        variant="dial"
        value={speedKmh === undefined ? undefined : speedBeside(speedKmh, limitKmh)}
        color={isOver ? 'heroDanger' : 'heroText'}
        unitColor={color}
        testID="drive-speed"
      />
      <Inline gap="xs">
        {(isOver || voiceTrouble) && (
          <Icon name={isOver ? 'warning' : 'volume-mute'} color={color} size="small" />
        )}
        <DriveText color={color} isMedium={isOver} numberOfLines={1} fills testID="drive-note">
          {note}
        </DriveText>
      </Inline>
    </Stack>
  );
}

/** As the signs on the road are, by night too. */
function LimitSign(): ReactElement | null {
  const { t, speed } = useFormat();
  const styles = useStyles();
  const limitKmh = useLimitKmh();
  if (limitKmh === undefined) return null;
  const [figure, unit] = speed(limitKmh).split(' ');
  return (
    <View style={styles.sign} accessible role="img" aria-label={`${t('alerts.limit')}: ${speed(limitKmh)}`}>
      <Stack style={styles.signWords} testID="drive-limit">
        <Text variant="display" color="signText" maxScale={1} style={styles.signFigure}>
          {figure}
        </Text>
        <Text variant="caption" color="signText" maxScale={1}>{` ${unit} `}</Text>
      </Stack>
    </View>
  );
}

export function SpeedHero(): ReactElement {
  return (
    <Inline style={useStyles().hero}>
      <Speed />
      <LimitSign />
    </Inline>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hero: {
    minHeight: size.sign + space.md,
    paddingHorizontal: space.gutter,
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: colors.hero,
  },
  sign: {
    width: size.sign,
    height: size.sign,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3 * size.ring,
    borderColor: colors.sos,
    backgroundColor: colors.sign,
  },
  signWords: { alignItems: 'center', paddingTop: space.sm },
  signFigure: { lineHeight: typeScale.display.size, letterSpacing: -1 },
}));
