import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { admitTap } from '../ui/tapGuard';
import { pixelsApart, type Pixel } from './viewport';

/** How far a finger rolls in a tap. */
const TAP_SLOP = 10;

const onPage = ({ nativeEvent }: GestureResponderEvent): Pixel => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
});

/** Covers its parent, and says where it was tapped. A drag is no tap, even one that ends where it began. */
export function TapSurface({ onTap }: { onTap: (pixel: Pixel) => void }): ReactElement {
  const pressedAt = useRef<Pixel>(undefined);
  function follow(event: GestureResponderEvent): void {
    if (pressedAt.current && pixelsApart(pressedAt.current, onPage(event)) > TAP_SLOP)
      pressedAt.current = undefined;
  }
  return (
    <View
      testID="map-surface"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => void (pressedAt.current = onPage(event))}
      onResponderMove={follow}
      onResponderRelease={(event) => {
        follow(event);
        if (pressedAt.current && admitTap(event))
          onTap({ x: event.nativeEvent.locationX, y: event.nativeEvent.locationY });
      }}
    />
  );
}
