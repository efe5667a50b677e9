import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { buildSettings } from '@/services/device/buildSettings';
import { useConnection } from '@/stores/connection';
import { DrawnMap } from './DrawnMap';
import { GoogleMap } from './GoogleMap';
import type { RoadMapProps } from './mapProps';

/** Fills its parent. Google's map crashes Android when the build has no key, and is blank with no signal. */
export function RoadMap(props: RoadMapProps): ReactElement {
  const isConnected = useConnection((state) => state.isConnected);
  const hasKey = buildSettings().hasMapsKey[Platform.OS as 'android' | 'ios'];
  return hasKey && isConnected ? <GoogleMap {...props} /> : <DrawnMap {...props} />;
}
