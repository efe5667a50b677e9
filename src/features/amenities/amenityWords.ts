import type { Amenity, AmenityCategory, RoadOutline } from '@contract/reference';
import type { IconName } from '@/components/ui/Icon';
import { isAhead, servedDirection } from '@/domain/amenities/nearest';
import type { Whereabouts } from '@/domain/position/whereabouts';
import type { Format } from '@/helpers/format';
import { endName } from '@/helpers/placeWords';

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
  here: Whereabouts | undefined,
  road: RoadOutline,
  format: Format,
): string {
  const { t } = format;
  const served = servedDirection(amenity);
  if (here?.chainageM === undefined || !here.direction) {
    return served
      ? t('amenities.boundSide', { place: endName(road, served, format) })
      : t('amenities.bothSides');
  }
  const along = t(isAhead(amenity, here.chainageM, here.direction) ? 'amenities.ahead' : 'amenities.behind');
  const side = !served ? 'bothSides' : served === here.direction ? 'yourSide' : 'otherSide';
  return `${along} · ${t(`amenities.${side}`)}`;
}
