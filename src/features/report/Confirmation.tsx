import { useEffect, useState, type ReactElement } from 'react';
import { DeliveryActions } from '@/components/incidents/DeliveryActions';
import { DeliveryStatus } from '@/components/incidents/DeliveryStatus';
import { NotReceivedBanner } from '@/components/incidents/NotReceivedBanner';
import { ReferenceNumber } from '@/components/incidents/ReferenceNumber';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Divider } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { awaitsFirstAnswer, type OwnReport } from '@/domain/outbox/ownReport';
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

/** Follows the report, and turns into its reference by itself when it goes. */
export function Confirmation({ report, onDone }: { report: OwnReport; onDone: () => void }): ReactElement {
  const format = useFormat();
  const { t } = format;
  const summary = incidentSummary(useRoad(), report.content, format);
  const { receipt } = report;
  useStayAwake(awaitsFirstAnswer(report));
  return (
    <Page>
      {receipt ? (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title={t('report.done.received')}
          detail={t(`report.done.followIt.${SENDS_WHEN_CLOSED}`)}
        />
      ) : (
        <NotReceived report={report} />
      )}
      <Card>
        {receipt && <ReferenceNumber reference={receipt.ref} summary={summary} isLarge testID="report-ref" />}
        {receipt && <Divider />}
        <Text isMedium>{summary}</Text>
        <DeliveryStatus report={report} />
        <DeliveryActions report={report} />
      </Card>
      <Button
        kind={receipt ? 'primary' : 'raised'}
        label={t('report.done.toHistory')}
        onPress={onDone}
        testID="report-done"
      />
    </Page>
  );
}
