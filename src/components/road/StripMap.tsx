import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { layOutStrip } from '@/domain/road/stripLayout';
import { makeStyles, size, space, useTheme, type ColorName } from '@/theme';
import { Stack } from '../ui/layout';
import { Text } from '../ui/Text';

const LABEL_HEIGHT = 44;
const RAIL_WIDTH = 52;
const TRACK_X = 12;
const TRACK_WIDTH = 8;

// Later kinds are drawn over earlier ones.
const MARKS = {
  limit: { radius: 4, ring: 'outline', fill: 'card', text: 'secondary' },
  interchange: { radius: 5, ring: 'accent', fill: 'card', text: 'secondary' },
  end: { radius: 8, ring: 'accent', fill: 'card', text: 'text' },
  plaza: { radius: 7, ring: 'card', fill: 'text', text: 'text' },
  incident: { radius: 8, ring: 'card', fill: 'sos', text: 'danger' },
} as const satisfies Record<string, { radius: number; ring: ColorName; fill: ColorName; text: ColorName }>;

export interface StripStop {
  key: string;
  kind: keyof typeof MARKS;
  chainageM: number;
  title: string;
  detail: string;
  value?: string;
}

interface Props {
  label: string;
  /** In travel order. The first and the last are the ends of the track. */
  stops: StripStop[];
}

const circle = (y: number, r: number): string =>
  `M${TRACK_X - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const leader = (from: number, to: number): string =>
  `M${TRACK_X} ${from}h${space.md}L${RAIL_WIDTH - space.md} ${to}h${space.sm}`;

/** The road as a line, to scale. Labels stand in a column beside it, which a screen reader gets as a list. */
export function StripMap({ label, stops }: Props): ReactElement {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const [measured, setMeasured] = useState<Record<string, number>>({});

  const fromM = stops[0]!.chainageM;
  const shareOf = (chainageM: number): number => (chainageM - fromM) / (stops.at(-1)!.chainageM - fromM || 1);
  const heights = stops.map((stop) => measured[stop.key] ?? LABEL_HEIGHT);
  const { height, trackTop, trackBottom, tops } = layOutStrip(
    stops.map((stop, index) => ({ share: shareOf(stop.chainageM), height: heights[index]! })),
  );
  const yOf = (chainageM: number): number => trackTop + shareOf(chainageM) * (trackBottom - trackTop);
  const leaders = stops.map((stop, index) => leader(yOf(stop.chainageM), tops[index]! + heights[index]! / 2));

  return (
    <View style={styles.strip}>
      <View aria-hidden>
        <Svg width={RAIL_WIDTH} height={height}>
          <Path d={leaders.join('')} stroke={colors.outline} strokeWidth={size.hairline} fill="none" />
          <Line
            x1={TRACK_X}
            x2={TRACK_X}
            y1={trackTop}
            y2={trackBottom}
            stroke={colors.accent}
            strokeWidth={TRACK_WIDTH}
            strokeLinecap="round"
          />
          {Object.entries(MARKS).map(([kind, { radius, ring, fill }]) => {
            const marks = stops
              .filter((stop) => stop.kind === kind)
              .map((stop) => circle(yOf(stop.chainageM), radius));
            if (marks.length === 0) return null;
            return (
              <Path
                key={kind}
                d={marks.join('')}
                fill={colors[fill]}
                stroke={colors[ring]}
                strokeWidth={size.ring}
              />
            );
          })}
        </Svg>
      </View>
      <Stack fills role="list" aria-label={label}>
        {stops.map((stop, index) => (
          <View
            key={stop.key}
            role="listitem"
            accessible
            testID="strip-stop"
            style={[
              styles.stop,
              { marginTop: tops[index]! - (index && tops[index - 1]! + heights[index - 1]!) },
            ]}
            onLayout={({ nativeEvent: { layout } }) => {
              // A hidden screen measures 0 in a browser.
              if (layout.height === 0 || Math.abs(layout.height - heights[index]!) < 1) return;
              setMeasured((known) => ({ ...known, [stop.key]: layout.height }));
            }}
          >
            <Stack fills={!isLargeText}>
              <Text
                variant="label"
                color={MARKS[stop.kind].text}
                isMedium={MARKS[stop.kind].text !== 'secondary'}
              >
                {stop.title}
              </Text>
              <Text variant="caption" color="muted">
                {stop.detail}
              </Text>
            </Stack>
            {!!stop.value && <Text isMedium>{stop.value}</Text>}
          </View>
        ))}
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ isLargeText }) => ({
  strip: { flexDirection: 'row' },
  stop: {
    minHeight: LABEL_HEIGHT,
    ...(isLargeText
      ? { paddingVertical: space.xs }
      : { flexDirection: 'row', alignItems: 'center', gap: space.sm }),
  },
}));
