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
import { awaitsFirstAnswer, isUnsent } from '@/domain/outbox/ownReport';
import { numberFor, POLICE_NUMBER } from '@/domain/road/contacts';
import { operatorActionsOf } from '@/domain/timeline/progress';
import { longSilenceOf } from '@/domain/timeline/timeline';
import { queuedWords } from '@/helpers/deliveryWords';
import { incidentSummary } from '@/helpers/placeWords';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { useStayAwake } from '@/hooks/useStayAwake';
import type { IncidentView } from './incidentView';

/** Answers "is help coming?", and says what to do when the answer is "not yet". */
export function IncidentHeadline({ view }: { view: IncidentView }): ReactElement {
  const format = useFormat();
  const { t } = format;
  const road = useRoad();
  const navigation = useNavigation();
  const { own, status } = view;
  const silence = longSilenceOf(view, useNow());
  const hasQuestion =
    status === 'SUBMITTED' && !!view.progress && operatorActionsOf(view.progress).some(({ note }) => note);
  let headline = t(hasQuestion ? 'history.headline.written' : `history.headline.${status}`);
  if (own && status === 'QUEUED') headline = queuedWords(own, format);
  const note = format.inLanguage(view.latest?.note, view.latest?.noteHi);
  const number = numberFor(road.contacts, 'CONTROL') ?? numberFor(road.contacts, 'HELPLINE') ?? POLICE_NUMBER;
  useAnnouncement(headline);
  useStayAwake(!!own && awaitsFirstAnswer(own));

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
      {silence && (
        <Banner
          tone="warning"
          icon="time-outline"
          title={t(silence.wasEverAnswered ? 'history.chase.noNews' : 'history.chase.noAnswer', {
            duration: format.duration(silence.forMs),
          })}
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
