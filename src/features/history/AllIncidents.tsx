import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { RetryButton } from '@/components/RetryButton';
import { Button } from '@/components/ui/Button';
import { CardList, ListControls } from '@/components/ui/CardList';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { filterFeed, withDayHeadings, type FeedRow } from '@/domain/timeline/feed';
import { useClock } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { usePlannedTrip, useRouteChoice } from '@/hooks/usePlannedTrip';
import { feedQuery, queryClient } from '@/core/following/queries';
import { refresh, refreshOwnReports, viewFeed } from '@/core/following/refresh';
import { FeedFilters, type FeedChoices } from './FeedFilters';
import { IncidentCard } from './IncidentCard';
import { LastChecked } from './LastChecked';
import { useRefresh } from './useRefresh';

/** A day's heading is its date. */
type Item = FeedRow | string;

const FeedCard = memo(function FeedCard({ row }: { row: FeedRow }): ReactElement {
  return (
    <IncidentCard
      link={{ incidentId: row.id }}
      incident={row}
      status={row.status}
      at={row.createdAt}
      reference={row.ref}
      latest={useFormat().inLanguage(row.note, row.noteHi)}
    />
  );
});

function DayHeading({ date }: { date: string }): ReactElement {
  const { day } = useFormat();
  return (
    <Text variant="label" color="secondary" isMedium role="heading" aria-level={2}>
      {useClock((now) => day(Date.parse(date), now))}
    </Text>
  );
}

const renderItem = ({ item }: { item: Item }): ReactElement =>
  typeof item === 'string' ? <DayHeading date={item} /> : <FeedCard row={item} />;
const keyOf = (item: Item): string => (typeof item === 'string' ? `day ${item}` : item.id);
const kindOf = (item: Item): string => typeof item;

async function refreshAll(): Promise<boolean> {
  const [isFresh] = await Promise.all([refresh(feedQuery), refreshOwnReports()]);
  return isFresh;
}

export function AllIncidents(): ReactElement {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { data: rows, dataUpdatedAt, isError } = useQuery({ ...feedQuery, enabled: false }, queryClient);
  const refreshing = useRefresh(refreshAll);
  const route = useRouteChoice(usePlannedTrip());
  const [choices, setChoices] = useState<FeedChoices>({});
  useFocusEffect(viewFeed);

  const lacksTrip = choices.isOnTrip && route.state !== 'ready';
  const items = useMemo(() => {
    const journey = choices.isOnTrip && route.state === 'ready' ? route.journey : undefined;
    return !rows || lacksTrip ? [] : withDayHeadings(filterFeed(rows, { ...choices, journey }));
  }, [rows, choices, route, lacksTrip]);

  function whyEmpty(): ReactElement {
    if (!rows && !isError) return <Skeleton label={t('common.loading')} />;
    if (!rows) {
      return (
        <StateMessage
          icon="cloud-offline-outline"
          title={t('history.loadFailed')}
          detail={t('common.checkSignal')}
        >
          <RetryButton kind="primary" onPress={refreshing.refresh} />
        </StateMessage>
      );
    }
    if (lacksTrip) {
      return (
        <StateMessage icon="map-outline" title={t('history.noTrip')}>
          <Button
            kind="primary"
            label={t('history.planTrip')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Plan' })}
          />
        </StateMessage>
      );
    }
    if (rows.length === 0) return <StateMessage icon="checkmark-done-outline" title={t('history.noneAll')} />;
    return (
      <StateMessage icon="funnel-outline" title={t('history.noMatch')}>
        <Button kind="raised" label={t('history.clearFilters')} onPress={() => setChoices({})} />
      </StateMessage>
    );
  }

  return (
    <>
      <ListControls>
        <FeedFilters choices={choices} onChange={setChoices} />
      </ListControls>
      <CardList
        key={JSON.stringify(choices)}
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={kindOf}
        refreshing={refreshing.isRefreshing}
        onRefresh={refreshing.refresh}
        ListHeaderComponent={<LastChecked at={dataUpdatedAt} {...refreshing} />}
        ListEmptyComponent={whyEmpty()}
      />
    </>
  );
}
