import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { buildSettings } from '@/services/device/buildSettings';
import { useConnection } from '@/stores/connection';
import { DrawnMap } from './DrawnMap';
import { GoogleMap } from './GoogleMap';
import type { RoadMapProps } from './mapProps';

/** Fills its parent. Google's map crashes Android when the build has no key, and is blank with no signal. */
export function RoadMap(props: RoadMapProps): ReactElement | null {
  const isConnected = useConnection((state) => state.isConnected);
  const hasKey = buildSettings().hasMapsKey[Platform.OS as 'android' | 'ios'];
  const isOnShow = useIsFocused();
  if (!hasKey || !isConnected) return <DrawnMap {...props} />;
  // Android's map forgets its children when its screen is hidden, and can then never remove them.
  return isOnShow ? <GoogleMap {...props} /> : null;
}
