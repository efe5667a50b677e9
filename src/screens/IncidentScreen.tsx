import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { FindMeCard } from '@/components/incidents/FindMeCard';
import { SafetySteps } from '@/components/incidents/SafetySteps';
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
import { MessageBox } from '@/features/history/MessageBox';
import { TimelineCard } from '@/features/history/TimelineCard';
import { useIncident } from '@/features/history/useIncident';
import { useWayToBox } from '@/features/history/useWayToBox';
import { useFormat } from '@/hooks/useFormat';
import type { StackRoutes } from '@/lib/routes';

export function IncidentScreen(): ReactElement {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<StackRoutes, 'Incident'>>();
  const { view, checkedAt, isPartial, ...refreshing } = useIncident(params);
  const { pageProps, aboveProps, goToBox, stayAtBox } = useWayToBox(!!params.isWriting);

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
      // A notification can turn this screen to another report.
      key={own?.key}
      {...pageProps}
      refreshControl={<RefreshControl refreshing={refreshing.isRefreshing} onRefresh={refreshing.refresh} />}
    >
      <Stack gap="lg" {...aboveProps}>
        <Stack>
          <IncidentHeadline view={view} onWrite={goToBox} />
          {!!ref && <LastChecked at={checkedAt} {...refreshing} />}
        </Stack>
        {isPartial && <Banner tone="neutral" icon="cloud-offline-outline" title={t('history.partial')} />}
        {own && <SafetySteps report={own} />}
        {own && <FindMeCard report={own} />}
        <TimelineCard view={view} />
      </Stack>
      {own && <MessageBox report={own} onFocus={stayAtBox} onWritten={goToBox} />}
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
