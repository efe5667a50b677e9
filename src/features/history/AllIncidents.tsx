import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { RetryButton } from '@/components/RetryButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CardList, ListControls } from '@/components/ui/CardList';
import { Stack } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { filterFeed, withDayHeadings, type FeedRow } from '@/domain/timeline/feed';
import { useAnswer } from '@/hooks/useAnswer';
import { useClock } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { usePlannedTrip, useRouteChoice } from '@/hooks/usePlannedTrip';
import { refreshOwnReports } from '@/core/following/ownReports';
import { feedQuery, RECENT_MS, weekQuery } from '@/core/following/queries';
import { bringUpToDate, refresh } from '@/core/following/queryClient';
import { isLackOfSignal } from '@/services/api/RequestFailure';
import { space } from '@/theme';
import { FeedFilters, useFeedChoices } from './FeedFilters';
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

const spaced = { paddingVertical: space.md };

async function refreshAll(): Promise<boolean> {
  const [isFresh] = await Promise.all([refresh(feedQuery), refreshOwnReports()]);
  return isFresh && bringUpToDate({ ...weekQuery, staleTime: 0 });
}

export function AllIncidents(): ReactElement {
  const { t } = useFormat();
  const navigation = useNavigation();
  const feed = useAnswer(feedQuery);
  const week = useAnswer(weekQuery);
  const rows = feed.data?.rows;
  const refreshing = useRefresh(refreshAll, feed);
  const route = useRouteChoice(usePlannedTrip());
  const choices = useFeedChoices();
  const isWholeWeek = !!feed.data && !!week.data && feed.data.checkedAt - week.data.checkedAt < RECENT_MS;
  const unreadable = Math.max(feed.data?.unreadable ?? 0, week.data?.unreadable ?? 0);

  const lacksTrip = choices.isOnTrip && route.state !== 'ready';
  const items = useMemo(() => {
    const journey = choices.isOnTrip && route.state === 'ready' ? route.journey : undefined;
    return !rows || lacksTrip ? [] : withDayHeadings(filterFeed(rows, { ...choices, journey }));
  }, [rows, choices, route, lacksTrip]);

  function whyEmpty(): ReactElement | null {
    const error = feed.error ?? week.error;
    const isUnknown = !rows || (rows.length === 0 && !isWholeWeek);
    if (isUnknown && !error) return <Skeleton label={t('common.loading')} />;
    if (isUnknown) {
      return (
        <StateMessage
          icon="cloud-offline-outline"
          title={t('history.loadFailed')}
          detail={t(isLackOfSignal(error) ? 'common.checkSignal' : 'common.serverFailed')}
        >
          <RetryButton kind="primary" isBusy={refreshing.isRefreshing} onPress={refreshing.refresh} />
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
    if (rows.length === 0 && unreadable > 0) return null;
    if (rows.length === 0) return <StateMessage icon="checkmark-done-outline" title={t('history.noneAll')} />;
    return (
      <StateMessage icon="funnel-outline" title={t('history.noMatch')}>
        <Button
          kind="raised"
          label={t('history.clearFilters')}
          onPress={() => useFeedChoices.setState({}, true)}
        />
      </StateMessage>
    );
  }

  return (
    <>
      <ListControls>
        <FeedFilters />
      </ListControls>
      <CardList
        key={JSON.stringify(choices)}
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={kindOf}
        refreshing={refreshing.isRefreshing}
        onRefresh={refreshing.refresh}
        ListHeaderComponent={
          <Stack style={unreadable > 0 && spaced}>
            <LastChecked at={feed.data?.checkedAt} {...refreshing} />
            {unreadable > 0 && (
              <Banner tone="warning" title={t('history.unreadable', { count: unreadable })} />
            )}
          </Stack>
        }
        ListFooterComponent={
          !!rows?.length && !isWholeWeek ? (
            <Text variant="label" color="secondary" isCentred style={spaced} testID="history-older">
              {t(week.isError ? 'history.olderFailed' : 'history.olderComing')}
            </Text>
          ) : null
        }
        ListEmptyComponent={whyEmpty()}
      />
    </>
  );
}
