import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { ReferenceNumber } from '@/components/incidents/ReferenceNumber';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { HideReport } from '@/features/history/HideReport';
import { IncidentHeadline } from '@/features/history/IncidentHeadline';
import { IncidentPlace } from '@/features/history/IncidentPlace';
import { LastChecked } from '@/features/history/LastChecked';
import { TimelineCard } from '@/features/history/TimelineCard';
import { useIncident } from '@/features/history/useIncident';
import { incidentSummary } from '@/helpers/placeWords';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import type { StackRoutes } from '@/lib/routes';

export function IncidentScreen(): ReactElement {
  const format = useFormat();
  const { t } = format;
  const road = useRoad();
  const navigation = useNavigation();
  const { view, checkedAt, isPartial, ...refreshing } = useIncident(
    useRoute<RouteProp<StackRoutes, 'Incident'>>().params,
  );

  if (!view) {
    return (
      <Page>
        <StateMessage icon="document-outline" title={t('history.gone')}>
          <Button kind="primary" label={t('common.back')} onPress={navigation.goBack} />
        </StateMessage>
      </Page>
    );
  }

  const { ref, description, photos, own } = view;
  return (
    <Page
      refreshControl={<RefreshControl refreshing={refreshing.isRefreshing} onRefresh={refreshing.refresh} />}
    >
      <Stack>
        <IncidentHeadline view={view} />
        {!!ref && <LastChecked at={checkedAt} {...refreshing} />}
      </Stack>
      {isPartial && <Banner tone="neutral" icon="cloud-offline-outline" title={t('history.partial')} />}
      <TimelineCard facts={view} />
      {!!ref && (
        <Card>
          <ReferenceNumber
            reference={ref}
            summary={incidentSummary(road, view, format)}
            testID="incident-ref"
          />
        </Card>
      )}
      {(!!description || photos.length > 0) && (
        <Card title={t('history.whatWasReported')}>
          {!!description && <Text testID="incident-description">{description}</Text>}
          {photos.length > 0 && <PhotoGrid photos={photos} checkedAt={checkedAt} testID="incident-photo" />}
        </Card>
      )}
      <IncidentPlace view={view} />
      {own?.receipt && <HideReport report={own} onHidden={navigation.goBack} />}
    </Page>
  );
}
