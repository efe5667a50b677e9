import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng as Coordinate,
  type Region,
} from 'react-native-maps';
import type { LatLng } from '@contract/fields';
import { useRoad } from '@/hooks/useRoad';
import { lineOf } from '@/stores/reference';
import { space, useTheme } from '@/theme';
import type { RoadMapProps } from './mapProps';

const METRES_PER_DEGREE = 111_000;

const toCoordinate = ({ lat, lng }: LatLng): Coordinate => ({ latitude: lat, longitude: lng });

function regionAround(centre: LatLng, spanM: number): Region {
  const degrees = spanM / METRES_PER_DEGREE;
  return { ...toCoordinate(centre), latitudeDelta: degrees, longitudeDelta: degrees };
}

export function GoogleMap({
  label,
  centre,
  spanM,
  pin,
  onMovePin,
  markers = [],
}: RoadMapProps): ReactElement {
  const { colors, isNight } = useTheme();
  const road = useRoad();
  const line = useMemo(() => lineOf(road).points.map(toCoordinate), [road]);
  const map = useRef<MapView>(null);
  const { lat, lng } = centre;
  const shown = useRef({ lat, lng, spanM });
  // Only on a change: a move made before the first layout takes the place of initialRegion, at the world's zoom.
  useEffect(() => {
    const before = shown.current;
    shown.current = { lat, lng, spanM };
    if (spanM !== before.spanM) map.current?.animateToRegion(regionAround({ lat, lng }, spanM));
    else if (lat !== before.lat || lng !== before.lng)
      map.current?.setCamera({ center: toCoordinate({ lat, lng }) });
  }, [lat, lng, spanM]);

  const movePin = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: Coordinate } }): void =>
    onMovePin?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      // Android reads userInterfaceStyle only when the map is made.
      key={isNight ? 'night' : 'day'}
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      userInterfaceStyle={isNight ? 'dark' : 'light'}
      initialRegion={regionAround(centre, spanM)}
      toolbarEnabled={false}
      onPress={movePin}
      // A tap that lands on a place's label comes here instead.
      onPoiClick={movePin}
    >
      <Polyline coordinates={line} strokeColor={colors.accent} strokeWidth={space.xs} />
      {markers.map(({ id, point, label: name, onPress }) => (
        <Marker
          key={id}
          coordinate={toCoordinate(point)}
          title={name}
          pinColor={colors.accent}
          onPress={onPress}
        />
      ))}
      {pin && <Marker coordinate={toCoordinate(pin)} draggable={!!onMovePin} onDragEnd={movePin} />}
    </MapView>
  );
}
