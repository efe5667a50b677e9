import type { ReactElement } from 'react';
import { shownStatusOf, type OwnReport } from '@/domain/outbox/ownReport';
import { notReceivedWords } from '@/helpers/deliveryWords';
import { useFormat } from '@/hooks/useFormat';
import { SENDS_WHEN_CLOSED } from '@/services/device/wakeUps';
import { openSos } from '@/stores/sos';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { STATUS_LOOKS } from './looks';
import { SmsOffer } from './SmsOffer';

interface Props {
  report: OwnReport;
  /** Left out where the screen has already named the report's state. */
  title?: string;
  testID?: string;
}

/** Says that the control centre is not known to have an unsent report, and offers the other ways to reach it. */
export function NotReceivedBanner({ report, title, testID }: Props): ReactElement {
  const format = useFormat();
  const { t } = format;
  const warning = [
    notReceivedWords(report, format),
    t(report.refusal ? 'report.done.willNotGo' : `report.done.promise.${SENDS_WHEN_CLOSED}`),
    t('report.done.inEmergency'),
  ].join(' ');
  return (
    <Banner
      {...STATUS_LOOKS[shownStatusOf(report)]}
      title={title ?? warning}
      detail={title && warning}
      testID={testID}
    >
      <Button
        kind="danger"
        icon="call"
        label={t('report.done.useSos')}
        onPress={openSos}
        testID="report-sos"
      />
      <SmsOffer report={report} />
    </Banner>
  );
}
