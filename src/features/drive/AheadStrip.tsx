import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useOutlook } from '@/core/drive/driveOutlook';
import { STRIP_M, type StripMark } from '@/domain/drive/outlook';
import { METRES_IN } from '@/helpers/format';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles, radius, size, space, useTheme, type ColorName } from '@/theme';
import { DriveText } from './driveText';

const MARK_SIZE = 28;
const TRACK_HEIGHT = 8;

export const MARKS = {
  you: { icon: 'arrow-forward', fill: 'accent', color: 'accentText' },
  fuel: { icon: 'water', fill: 'field', color: 'text' },
  plaza: { icon: 'cash', fill: 'text', color: 'card' },
  exit: { icon: 'flag', fill: 'text', color: 'card' },
  incident: { icon: 'warning', fill: 'sos', color: 'sosText' },
} as const satisfies Record<string, { icon: IconName; fill: ColorName; color: ColorName }>;

const percentOf = (metres: number): number => Math.min(Math.round((100 * metres) / STRIP_M), 100);

const Mark = memo(function Mark({ kind, at }: { kind: keyof typeof MARKS; at: number }): ReactElement {
  const { icon, fill, color } = MARKS[kind];
  const place = { left: `${at}%`, backgroundColor: useTheme().colors[fill] } as const;
  return (
    <View style={[useStyles().mark, place]} testID={`drive-strip-${kind}`}>
      <Icon name={icon} color={color} size="small" />
    </View>
  );
});

/** As text, so that the strip is redrawn only when something has moved by a hundredth of it. */
const spelt = ({ kind, aheadM, endsInM = aheadM }: StripMark): string =>
  `${kind} ${percentOf(aheadM)} ${percentOf(endsInM)}`;

function Marks(): ReactElement[] {
  const styles = useStyles();
  return useOutlook(useShallow(({ strip = [] }) => strip.map(spelt))).map((text, index) => {
    const [kind, from, to] = text.split(' ') as [StripMark['kind'], string, string];
    if (kind !== 'notice') return <Mark key={index} kind={kind} at={Number(from)} />;
    const stretch = { left: `${Number(from)}%`, width: `${Number(to) - Number(from)}%` } as const;
    return <View key={index} style={[styles.notice, stretch]} testID="drive-strip-notice" />;
  });
}

/** The next 10 km, to scale. All that it shows is in words elsewhere on the screen, or is spoken. */
export const AheadStrip = memo(function AheadStrip(): ReactElement {
  const { t, units } = useFormat();
  const styles = useStyles();
  return (
    <View style={styles.strip} aria-hidden>
      <View style={styles.road}>
        <View style={styles.track} />
        <Mark kind="you" at={0} />
        <Marks />
      </View>
      <DriveText variant="caption" maxScale={1}>
        {t(`common.distance.${units}`, { value: Math.round(STRIP_M / METRES_IN[units]) })}
      </DriveText>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  strip: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  road: { flex: 1, height: MARK_SIZE, marginHorizontal: MARK_SIZE / 2, justifyContent: 'center' },
  track: {
    zIndex: -2,
    height: TRACK_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    opacity: 0.4,
  },
  notice: {
    position: 'absolute',
    zIndex: -1,
    minWidth: TRACK_HEIGHT,
    height: TRACK_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.warning,
  },
  mark: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    marginLeft: -MARK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: size.ring,
    borderColor: colors.card,
  },
}));
