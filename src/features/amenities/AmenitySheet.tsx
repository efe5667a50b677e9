import { useState, type ReactElement } from 'react';
import type { Amenity } from '@contract/reference';
import { CallButton } from '@/components/CallButton';
import { SwipeSheet } from '@/components/sheets/SwipeSheet';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Origin } from '@/domain/amenities/nearest';
import { toMetres } from '@/domain/road/chainage';
import { numberToDial } from '@/domain/road/numberToDial';
import { useFormat } from '@/hooks/useFormat';
import { openRoute } from '@/services/device/mapsApp';
import { AmenityDistance, AmenityFacts } from './AmenitySummary';
import { CATEGORY_ICONS } from './amenityWords';

export function AmenitySheet({
  amenity,
  origin,
  onClose,
}: {
  amenity: Amenity;
  origin: Origin;
  onClose: () => void;
}): ReactElement {
  const { t, name, marker } = useFormat();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <SwipeSheet title={name(amenity)} onClose={onClose}>
      <Row
        icon={CATEGORY_ICONS[amenity.category]}
        title={marker(toMetres(amenity.chainageKm))}
        detail={<AmenityFacts amenity={amenity} />}
        value={<AmenityDistance amenity={amenity} origin={origin} />}
      />
      <Button
        kind="primary"
        icon="navigate"
        label={t('amenities.route')}
        onPress={async () => setHasFailed(!(await openRoute(amenity)))}
        testID="amenity-route"
      />
      <FieldError message={hasFailed ? t('amenities.routeFailed') : undefined} />
      {amenity.phone && numberToDial(amenity.phone) ? (
        <CallButton label={t('amenities.call')} number={amenity.phone} testID="amenity-call" />
      ) : (
        <Text variant="label" color="secondary" isCentred>
          {t('amenities.noPhone')}
        </Text>
      )}
    </SwipeSheet>
  );
}
