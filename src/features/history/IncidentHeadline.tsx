import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CallButton } from '@/components/CallButton';
import { DeliveryActions } from '@/components/incidents/DeliveryActions';
import { DeliveryStatus } from '@/components/incidents/DeliveryStatus';
import { NotReceivedBanner } from '@/components/incidents/NotReceivedBanner';
import { StatusBadge } from '@/components/incidents/StatusBadge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { isUnsent } from '@/domain/outbox/ownReport';
import { numberFor, POLICE_NUMBER } from '@/domain/road/contacts';
import { isUnanswered } from '@/domain/timeline/timeline';
import { incidentSummary } from '@/helpers/placeWords';
import { useClock } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import type { IncidentView } from './incidentView';

/** Answers "is help coming?", and says what to do when the answer is "not yet". */
export function IncidentHeadline({ view }: { view: IncidentView }): ReactElement {
  const format = useFormat();
  const { t } = format;
  const road = useRoad();
  const navigation = useNavigation();
  const { own, status } = view;
  const needsChasing = useClock((now) => own !== undefined && isUnanswered(view, now));
  const headline = t(`history.headline.${status}`);
  const note = format.inLanguage(view.latest?.note, view.latest?.noteHi);
  const number = numberFor(road.contacts, 'CONTROL') ?? numberFor(road.contacts, 'HELPLINE') ?? POLICE_NUMBER;
  useAnnouncement(headline);

  return (
    <Card>
      <StatusBadge status={status} />
      <Stack gap="xs" role="status">
        <Text variant="title" testID="incident-headline">
          {headline}
        </Text>
        {!!note && <Text testID="incident-note">{note}</Text>}
      </Stack>
      <Text variant="label" color="secondary">
        {incidentSummary(road, view, format)}
      </Text>
      {own && <DeliveryStatus report={own} />}
      {own && <DeliveryActions report={own} onDeleted={navigation.goBack} />}
      {own && isUnsent(own) && <NotReceivedBanner report={own} />}
      {needsChasing && (
        <Banner
          tone="warning"
          icon="time-outline"
          title={t('history.chase.title')}
          detail={t('history.chase.detail', { ref: view.ref! })}
        >
          <CallButton
            kind="primary"
            label={t('sos.call', { number })}
            number={number}
            testID="incident-call"
          />
        </Banner>
      )}
    </Card>
  );
}
