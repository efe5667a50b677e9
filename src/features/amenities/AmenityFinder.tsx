import { useMemo, useState, type ReactElement } from 'react';
import {
  AMENITY_CATEGORIES,
  type Amenity,
  type AmenityCategory,
  type RoadOutline,
} from '@contract/reference';
import { Picker } from '@/components/pickers/Picker';
import { useInterchangeOptions } from '@/components/pickers/useInterchangeOptions';
import { ListControls } from '@/components/ui/CardList';
import { Chip } from '@/components/ui/Chip';
import { ChipBar } from '@/components/ui/ChipBar';
import { Inline, Stack } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';
import { nearestFirst, type Origin } from '@/domain/amenities/nearest';
import { toMetres } from '@/domain/road/chainage';
import { useFormat } from '@/hooks/useFormat';
import { useGpsOnShow } from '@/hooks/useGpsOnShow';
import { usePlannedTrip } from '@/hooks/usePlannedTrip';
import { selectPositionStatus, usePosition } from '@/stores/position';
import { useTheme } from '@/theme';
import { AmenityList } from './AmenityList';
import { AmenityMap } from './AmenityMap';
import { AmenitySheet } from './AmenitySheet';
import { CATEGORY_ICONS } from './amenityWords';
import { OriginNote } from './OriginNote';
import { useSteadyOrigin } from './useSteadyOrigin';

export function AmenityFinder({
  reference,
  listed,
}: {
  reference: RoadOutline;
  listed: Amenity[];
}): ReactElement {
  const { t } = useFormat();
  const { isLargeText } = useTheme();
  const status = usePosition(selectPositionStatus);
  const interchanges = useInterchangeOptions();
  const { entryId } = usePlannedTrip();
  const { point, touches } = useSteadyOrigin();
  const [category, setCategory] = useState<AmenityCategory>();
  const [fromId, setFromId] = useState<string>();
  const [isMap, setIsMap] = useState(false);
  const [opened, setOpened] = useState<Amenity>();
  useGpsOnShow({ asks: true });

  // A new search, as on return from a call, leaves the list as it was until it has an answer.
  const [hasGps, setHasGps] = useState(true);
  const isKnown = usePosition(({ here, rough }) => !!(here ?? rough));
  if ((isKnown || status !== 'searching') && hasGps !== isKnown) setHasGps(isKnown);
  const from = [fromId, entryId, interchanges[0]?.id]
    .map((id) => reference.interchanges.find((place) => place.id === id))
    .find(Boolean)!;
  const origin = useMemo(
    (): Origin | undefined => (hasGps ? point && { point } : { chainageM: toMetres(from.chainageKm) }),
    [hasGps, point, from],
  );
  const amenities = useMemo(
    () => (origin ? nearestFirst(listed, origin, category) : []),
    [listed, origin, category],
  );

  function results(): ReactElement {
    if (!origin) {
      return (
        <Page>
          <Skeleton label={t('road.position.searching')} />
        </Page>
      );
    }
    if (isMap) return <AmenityMap amenities={amenities} origin={origin} onOpen={setOpened} />;
    // A new order starts from the top, with its rows in reading order for screen readers.
    const order = `${category} ${amenities[0]?.id} ${amenities[1]?.id} ${hasGps || from.id}`;
    return (
      <AmenityList key={order} amenities={amenities} origin={origin} touches={touches} onOpen={setOpened} />
    );
  }

  // With large text it joins the chips. Beside the picker it would squeeze that into five lines.
  const viewSwitch = (
    <Chip
      icon={isMap ? 'list-outline' : 'map-outline'}
      label={t(isMap ? 'amenities.list' : 'amenities.map')}
      onPress={() => setIsMap(!isMap)}
      testID="amenity-view"
    />
  );
  return (
    <Stack fills>
      <ListControls>
        <ChipBar>
          {isLargeText && viewSwitch}
          {AMENITY_CATEGORIES.map((each) => (
            <Chip
              key={each}
              icon={CATEGORY_ICONS[each]}
              label={t(`amenities.category.${each}`)}
              isOn={each === category}
              onPress={() => setCategory(each === category ? undefined : each)}
              testID={`amenity-filter-${each}`}
            />
          ))}
        </ChipBar>
        <Inline>
          <Stack fills>
            {hasGps ? (
              <OriginNote />
            ) : (
              <Picker
                icon="git-merge-outline"
                label={t('amenities.from')}
                options={interchanges}
                value={from.id}
                onChange={setFromId}
                testID="amenity-from"
              />
            )}
          </Stack>
          {!isLargeText && viewSwitch}
        </Inline>
      </ListControls>
      {results()}
      {opened && origin && (
        <AmenitySheet amenity={opened} origin={origin} onClose={() => setOpened(undefined)} />
      )}
    </Stack>
  );
}
