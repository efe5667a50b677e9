import type { LatLng } from '@contract/fields';

/** The maps app starts from where the phone is, so the link carries no origin. */
export const routeUrl = ({ lat, lng }: LatLng): string =>
  `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving`;
