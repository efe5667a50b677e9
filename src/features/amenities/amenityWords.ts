import type { Amenity, AmenityCategory, RoadOutline } from '@contract/reference';
import type { IconName } from '@/components/ui/Icon';
import { isAhead, servedDirection } from '@/domain/amenities/nearest';
import type { Format } from '@/helpers/format';
import { endName } from '@/helpers/placeWords';
import type { Reading } from '@/stores/position';

export const CATEGORY_ICONS: Record<AmenityCategory, IconName> = {
  ATM: 'card-outline',
  HOSPITAL: 'medkit-outline',
  RESTAURANT: 'restaurant-outline',
  POLICE: 'shield-outline',
  TOLL_PLAZA: 'cash-outline',
  WORKSHOP: 'construct-outline',
  FUEL: 'water-outline',
};

/** "Ahead · your side" where the direction of travel is known, and "Mysuru-bound side" where it is not. */
export function whereWords(
  amenity: Amenity,
  reading: Reading | undefined,
  road: RoadOutline,
  format: Format,
): string {
  const { t } = format;
  const served = servedDirection(amenity);
  if (!reading?.snap || !reading.direction) {
    return served
      ? t('amenities.boundSide', { place: endName(road, served, format) })
      : t('amenities.bothSides');
  }
  const along = t(
    isAhead(amenity, reading.snap.chainageM, reading.direction) ? 'amenities.ahead' : 'amenities.behind',
  );
  const side = !served ? 'bothSides' : served === reading.direction ? 'yourSide' : 'otherSide';
  return `${along} · ${t(`amenities.${side}`)}`;
}
