import { useCallback, useEffect, type ReactElement } from 'react';
import type { Amenity } from '@contract/reference';
import { DemoNote } from '@/components/road/DemoNote';
import { useCardStyles } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { Stack } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { StateMessage } from '@/components/ui/StateMessage';
import type { Origin } from '@/domain/amenities/nearest';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { AmenityDistance, AmenityFacts } from './AmenitySummary';
import { CATEGORY_ICONS } from './amenityWords';
import type { ListTouches } from './useSteadyOrigin';

interface Props {
  amenities: Amenity[];
  origin: Origin;
  touches: ListTouches;
  onOpen: (amenity: Amenity) => void;
}

const keyOf = (amenity: Amenity): string => amenity.id;
const snug = { paddingVertical: space.md };
const footer = { paddingTop: space.md };

export function AmenityList({ amenities, origin, touches, onOpen }: Props): ReactElement {
  const { t, name } = useFormat();
  const { card } = useCardStyles();
  useEffect(() => touches.onListGone, [touches]);
  const renderItem = useCallback(
    ({ item }: { item: Amenity }) => (
      <Row
        icon={CATEGORY_ICONS[item.category]}
        title={name(item)}
        detail={<AmenityFacts amenity={item} />}
        value={<AmenityDistance amenity={item} origin={origin} />}
        onPress={() => onOpen(item)}
        onPressIn={touches.onPressIn}
        onPressOut={touches.onPressOut}
        style={[card, snug]}
        testID="amenity-row"
      />
    ),
    [name, origin, onOpen, touches, card],
  );
  return (
    <Stack fills onStartShouldSetResponderCapture={touches.onTouch}>
      <CardList
        data={amenities}
        renderItem={renderItem}
        keyExtractor={keyOf}
        onScroll={({ nativeEvent }) => touches.onScroll(nativeEvent.contentOffset.y)}
        ListEmptyComponent={
          <StateMessage
            icon="search-outline"
            title={t('amenities.none')}
            detail={t('amenities.noneDetail')}
          />
        }
        ListFooterComponent={DemoNote}
        ListFooterComponentStyle={footer}
      />
    </Stack>
  );
}
