import { useEffect, useMemo, useRef, type ComponentRef, type ReactElement } from 'react';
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
import { useNativeTaps } from '../ui/useNativeTaps';
import type { MapMarker, RoadMapProps } from './mapProps';

const METRES_PER_DEGREE = 111_000;

interface PlaceEvent {
  nativeEvent: { coordinate: Coordinate };
}

const toCoordinate = ({ lat, lng }: LatLng): Coordinate => ({ latitude: lat, longitude: lng });

function regionAround(centre: LatLng, spanM: number): Region {
  const degrees = spanM / METRES_PER_DEGREE;
  return { ...toCoordinate(centre), latitudeDelta: degrees, longitudeDelta: degrees };
}

function NamedMarker({ point, label, onPress }: MapMarker): ReactElement {
  const marker = useRef<ComponentRef<typeof Marker>>(null);
  return (
    <Marker
      ref={marker}
      coordinate={toCoordinate(point)}
      title={label}
      pinColor={useTheme().colors.accent}
      onPress={() => {
        // The title is for screen readers. Left open, its bubble could come to stand over another place.
        marker.current?.hideCallout();
        onPress();
      }}
    />
  );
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

  const { fingerProps, isSecondTap } = useNativeTaps();
  const movePin = ({ nativeEvent: { coordinate } }: PlaceEvent): void =>
    onMovePin?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  const onTap = (event: PlaceEvent): void => void (isSecondTap() || movePin(event));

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
      {...fingerProps}
      onPress={onTap}
      // A tap that lands on a place's label comes here instead.
      onPoiClick={onTap}
    >
      <Polyline coordinates={line} strokeColor={colors.accent} strokeWidth={space.xs} />
      <Marker coordinate={toCoordinate(pin)} draggable={!!onMovePin} onDragEnd={movePin} />
      {/* Last, and keyed by place in the list: Android loses track of a child that is inserted before another. */}
      {markers.map((marker, index) => (
        <NamedMarker key={index} {...marker} onPress={() => isSecondTap() || marker.onPress()} />
      ))}
    </MapView>
  );
}
