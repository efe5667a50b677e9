import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { DeliveryActions } from '@/components/incidents/DeliveryActions';
import { DeliveryStatus } from '@/components/incidents/DeliveryStatus';
import { FindMeCard } from '@/components/incidents/FindMeCard';
import { MessageState } from '@/components/incidents/MessageState';
import { NotReceivedBanner } from '@/components/incidents/NotReceivedBanner';
import { ReferenceNumber } from '@/components/incidents/ReferenceNumber';
import { ReportShortcuts } from '@/components/incidents/ReportShortcuts';
import { SafetySteps } from '@/components/incidents/SafetySteps';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { awaitsFirstAnswer, type OwnReport } from '@/domain/outbox/ownReport';
import { detailsMessageOf, isStranding } from '@/domain/report/followUp';
import { queuedWords } from '@/helpers/deliveryWords';
import { incidentSummary } from '@/helpers/placeWords';
import { useDelivery } from '@/hooks/useDelivery';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { useStayAwake } from '@/hooks/useStayAwake';
import { SENDS_WHEN_CLOSED } from '@/services/device/wakeUps';

/** On a good link the reference comes within this, and "Will send when online" need not flash by. */
const FIRST_TRY_MS = 2_000;

function NotReceived({ report }: { report: OwnReport }): ReactElement {
  const format = useFormat();
  const { job } = useDelivery(report);
  const [isFirstTry, setIsFirstTry] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsFirstTry(false), FIRST_TRY_MS);
    return () => clearTimeout(timer);
  }, []);

  const state = report.refusal ? 'refused' : job && isFirstTry ? 'sending' : 'queued';
  const title = state === 'queued' ? queuedWords(report, format) : format.t(`report.done.${state}`);
  return <NotReceivedBanner report={report} title={title} testID={`report-${state}`} />;
}

/** The timeline will show the details too, but this screen has none. */
function GivenDetails({ report }: { report: OwnReport }): ReactElement | null {
  const { t } = useFormat();
  const message = detailsMessageOf(report);
  if (!message) return null;
  return (
    <Card title={t('followUp.findMe.title')} testID="message-row">
      <Text>{message.shown}</Text>
      <MessageState report={report} message={message} />
    </Card>
  );
}

/** Follows the report, and turns into its reference by itself when it goes. */
export function Confirmation({ report, onDone }: { report: OwnReport; onDone: () => void }): ReactElement {
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const summary = incidentSummary(useRoad(), report.content, format);
  const { receipt, refusal } = report;
  const isStranded = isStranding(report.content.type);
  const stepsComeFirst = !receipt && !refusal;
  useStayAwake(awaitsFirstAnswer(report));

  function write(): void {
    onDone();
    navigation.navigate('Incident', { reportKey: report.key, isWriting: true });
  }

  return (
    <Page>
      {receipt ? (
        <Banner tone="success" icon="checkmark-circle" title={t('report.done.received')} />
      ) : (
        <NotReceived report={report} />
      )}
      {stepsComeFirst && <SafetySteps report={report} />}
      <Card>
        <Stack gap="xs">
          {receipt && <ReferenceNumber reference={receipt.ref} isLarge testID="report-ref" />}
          <Text variant={receipt ? 'label' : 'body'} isMedium>
            {summary}
          </Text>
          <DeliveryStatus report={report} />
        </Stack>
        <DeliveryActions report={report} />
        <ReportShortcuts report={report} call={isStranded ? 'primary' : 'secondary'} onWrite={write} />
      </Card>
      {!stepsComeFirst && <SafetySteps report={report} />}
      <FindMeCard report={report} />
      <GivenDetails report={report} />
      {receipt && (
        <Text variant="label" color="secondary" isCentred>
          {t(`report.done.followIt.${SENDS_WHEN_CLOSED}`)}
        </Text>
      )}
      <Button
        kind={receipt && !isStranded ? 'primary' : 'raised'}
        label={t('report.done.toHistory')}
        onPress={onDone}
        testID="report-done"
      />
    </Page>
  );
}
