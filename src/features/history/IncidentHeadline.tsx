import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CallButton } from '@/components/CallButton';
import { DeliveryActions } from '@/components/incidents/DeliveryActions';
import { DeliveryStatus } from '@/components/incidents/DeliveryStatus';
import { NotReceivedBanner } from '@/components/incidents/NotReceivedBanner';
import { useControlNumber } from '@/components/incidents/reach';
import { ReferenceNumber } from '@/components/incidents/ReferenceNumber';
import { ReportShortcuts } from '@/components/incidents/ReportShortcuts';
import { StatusBadge } from '@/components/incidents/StatusBadge';
import { share } from '@/components/share';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { awaitsFirstAnswer, isUnsent } from '@/domain/outbox/ownReport';
import { operatorActionsOf } from '@/domain/timeline/progress';
import { longSilenceOf } from '@/domain/timeline/timeline';
import { queuedWords } from '@/helpers/deliveryWords';
import { incidentSummary } from '@/helpers/placeWords';
import { incidentMessage } from '@/helpers/shareWords';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { useStayAwake } from '@/hooks/useStayAwake';
import type { IncidentView } from './incidentView';

interface Props {
  view: IncidentView;
  onWrite: () => void;
}

/** Answers "is help coming?", and says what to do when the answer is "not yet". */
export function IncidentHeadline({ view, onWrite }: Props): ReactElement {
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
  const number = useControlNumber();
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
      {!!view.ref && (
        <ReferenceNumber reference={view.ref} testID="incident-ref">
          {!own && (
            <IconButton
              icon="share-social-outline"
              color="accent"
              label={t('common.share')}
              onPress={() => share(incidentMessage(road, { ...view, at: view.progress?.createdAt }, format))}
              testID="incident-share"
            />
          )}
        </ReferenceNumber>
      )}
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
      {own && <DeliveryStatus report={own} />}
      {own && <DeliveryActions report={own} onDeleted={navigation.goBack} />}
      {own && <ReportShortcuts report={own} call={silence ? 'none' : 'secondary'} onWrite={onWrite} />}
    </Card>
  );
}
