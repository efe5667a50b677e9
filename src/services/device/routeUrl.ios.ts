import type { LatLng } from '@contract/fields';

export const routeUrl = ({ lat, lng }: LatLng): string =>
  `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`;
