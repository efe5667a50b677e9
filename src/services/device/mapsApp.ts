import { Linking } from 'react-native';
import type { LatLng } from '@contract/fields';
import { succeeds } from '@/lib/async';
import { routeUrl } from './routeUrl';

export const openRoute = (destination: LatLng): Promise<boolean> =>
  succeeds(Linking.openURL(routeUrl(destination)));
