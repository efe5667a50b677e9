import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Stretch } from '@/domain/road/polyline';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { lineOf } from '@/stores/reference';
import { iconSize, makeStyles, radius, size, space, useTheme } from '@/theme';
import { IconButton } from '../ui/Button';
import { Icon, IconSquare } from '../ui/Icon';
import { Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { RoadMapProps } from './mapProps';
import { TapSurface } from './TapSurface';
import { createViewport, spacedOut, type Pixel, type Viewport } from './viewport';

const NARROWEST_SPAN_M = 500;
const WIDEST_SPAN_M = 300_000;
const NAMES_APART = 90;
const STONE_STEPS_M = [1_000, 2_000, 5_000, 10_000, 20_000, 50_000];

const pathOf = ({ points }: Stretch, view: Viewport): string =>
  `M${points
    .map(view.pixelOf)
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join('L')}`;

/** The chainages of round km, about as many as there is room to name. */
function stonesAlong(stretches: Stretch[], { metresPerPixel }: Viewport): number[] {
  const stepM = STONE_STEPS_M.find((metres) => metres / metresPerPixel >= NAMES_APART / 2) ?? 100_000;
  return stretches.flatMap(({ fromM, toM }) => {
    const first = Math.ceil(fromM / stepM);
    return Array.from({ length: Math.floor(toM / stepM) - first + 1 }, (_, index) => (first + index) * stepM);
  });
}

const at = ({ x, y }: Pixel, dx: number, dy: number): ViewStyle => ({
  position: 'absolute',
  left: x + dx,
  top: y + dy,
});

/** A name stands on the side of its dot that has more room. */
const beside = (dot: Pixel, width: number): ViewStyle =>
  dot.x < width / 2
    ? at(dot, space.sm, space.sm)
    : { position: 'absolute', right: width - dot.x + space.lg, top: dot.y - space.xl };

/** The road drawn from its own line, which needs neither a key nor a signal. */
export function DrawnMap({ label, centre, spanM, pin, onMovePin, markers = [] }: RoadMapProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, name, marker } = useFormat();
  const road = useRoad();
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);

  const shownSpanM = spanM * zoom;
  const view = createViewport(centre, shownSpanM, width, height);
  const line = lineOf(road);
  const stretches = line.stretchesNear(centre, view.radiusM, view.metresPerPixel);
  // Km stones help only someone who is placing the pin.
  const stones = (onMovePin ? stonesAlong(stretches, view) : [])
    .map((chainageM) => ({ chainageM, point: line.pointAt(chainageM) }))
    .filter(({ point }) => view.shows(point))
    .map(({ chainageM, point }) => ({ ...view.pixelOf(point), text: marker(chainageM) }));
  const interchanges = road.interchanges
    .filter(view.shows)
    .map((place) => ({ ...view.pixelOf(place), text: name(place) }));
  const names = spacedOut([...interchanges, ...stones], NAMES_APART);
  const placed = markers
    .filter(({ point }) => view.shows(point))
    .map((each) => ({ ...each, ...view.pixelOf(each.point) }));

  return (
    <View
      style={styles.map}
      role="group"
      aria-label={label}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <View style={styles.drawing} aria-hidden>
        <Svg width={width} height={height}>
          <Path
            d={stretches.map((each) => pathOf(each, view)).join(' ')}
            fill="none"
            stroke={colors.accent}
            strokeWidth={space.sm}
            strokeLinejoin="round"
          />
          {names.map(({ x, y, text }) => (
            <Circle
              key={text}
              cx={x}
              cy={y}
              r={space.xs}
              fill={colors.card}
              stroke={colors.accent}
              strokeWidth={size.ring}
            />
          ))}
        </Svg>
        {names.map((each) => (
          <View key={each.text} style={beside(each, width)}>
            <Text variant="caption" color="secondary" maxScale={1.3} numberOfLines={1}>
              {each.text}
            </Text>
          </View>
        ))}
      </View>
      {onMovePin && <TapSurface onTap={(pixel) => onMovePin(view.pointAt(pixel))} />}
      {spacedOut(placed, size.iconSquare).map((each) => (
        <Touchable
          key={each.id}
          aria-label={each.label}
          onPress={each.onPress}
          testID="map-marker"
          style={[styles.marker, at(each, -size.target / 2, -size.target / 2)]}
        >
          <View style={styles.edged}>
            <IconSquare name={each.icon} />
          </View>
        </Touchable>
      ))}
      {pin && (
        <View style={[styles.pin, at(view.pixelOf(pin), -iconSize.huge / 2, -iconSize.huge)]}>
          <Icon name="location" color="sos" size="huge" />
        </View>
      )}
      <Stack gap="xs" style={styles.zoom}>
        <IconButton
          icon="add"
          tapRule="repeats"
          label={t('road.zoomIn')}
          disabled={shownSpanM <= NARROWEST_SPAN_M}
          onPress={() => setZoom(zoom / 2)}
          style={styles.edged}
        />
        <IconButton
          icon="remove"
          tapRule="repeats"
          label={t('road.zoomOut')}
          disabled={shownSpanM >= WIDEST_SPAN_M}
          onPress={() => setZoom(zoom * 2)}
          style={styles.edged}
        />
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.field },
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  pin: { pointerEvents: 'none' },
  marker: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  edged: {
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  zoom: { position: 'absolute', right: space.sm, bottom: space.sm },
}));
