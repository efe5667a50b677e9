import { useCallback, useEffect, type ReactElement } from 'react';
import type { Amenity } from '@contract/reference';
import { DemoNote } from '@/components/road/DemoNote';
import { Banner } from '@/components/ui/Banner';
import { useCardStyles } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { Stack } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { StateMessage } from '@/components/ui/StateMessage';
import type { Origin } from '@/domain/amenities/nearest';
import { useFormat } from '@/hooks/useFormat';
import { useReference } from '@/stores/reference';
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
const header = { paddingBottom: space.md };
const footer = { paddingTop: space.md };

export function AmenityList({ amenities, origin, touches, onOpen }: Props): ReactElement {
  const { t, name } = useFormat();
  const { card } = useCardStyles();
  const unreadable = useReference(({ amenities }) =>
    typeof amenities === 'object' ? amenities.unreadable : 0,
  );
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
            title={t(unreadable > 0 ? 'amenities.noneReadable' : 'amenities.none')}
            detail={t('amenities.noneDetail')}
          />
        }
        ListHeaderComponent={
          unreadable > 0 ? (
            <Banner tone="warning" title={t('amenities.unreadable', { count: unreadable })} />
          ) : null
        }
        ListHeaderComponentStyle={unreadable > 0 && header}
        ListFooterComponent={DemoNote}
        ListFooterComponentStyle={footer}
      />
    </Stack>
  );
}
