import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng as Coordinate } from 'react-native-maps';
import type { LatLng } from '@contract/fields';
import { useRoad } from '@/hooks/useRoad';
import { lineOf } from '@/stores/reference';
import { space, useTheme } from '@/theme';
import type { RoadMapProps } from './mapProps';

const METRES_PER_DEGREE = 111_000;

const toCoordinate = ({ lat, lng }: LatLng): Coordinate => ({ latitude: lat, longitude: lng });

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
  useEffect(() => map.current?.setCamera({ center: toCoordinate({ lat, lng }) }), [lat, lng]);

  const spanDegrees = spanM / METRES_PER_DEGREE;
  const movePin = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: Coordinate } }): void =>
    onMovePin?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      userInterfaceStyle={isNight ? 'dark' : 'light'}
      initialRegion={{ ...toCoordinate(centre), latitudeDelta: spanDegrees, longitudeDelta: spanDegrees }}
      toolbarEnabled={false}
      onPress={movePin}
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
