import type { LatLng } from '@contract/fields';
import type { IconName } from '../ui/Icon';

export interface MapMarker {
  id: string;
  point: LatLng;
  label: string;
  icon: IconName;
  onPress: () => void;
}

export interface RoadMapProps {
  label: string;
  centre: LatLng;
  /** How much ground the map shows across, at first. */
  spanM: number;
  pin: LatLng;
  /** Lets the user move the pin. */
  onMovePin?: (point: LatLng) => void;
  markers?: MapMarker[];
}
