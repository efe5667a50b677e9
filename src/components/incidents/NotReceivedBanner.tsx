import type { ReactElement } from 'react';
import { shownStatusOf, type OwnReport } from '@/domain/outbox/ownReport';
import { useFormat } from '@/hooks/useFormat';
import { SENDS_WHEN_CLOSED } from '@/services/device/wakeUps';
import { openSos } from '@/stores/sos';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { STATUS_LOOKS } from './looks';

interface Props {
  report: OwnReport;
  /** Left out where the screen has already named the report's state. */
  title?: string;
  testID?: string;
}

/** Says that the control centre is not known to have an unsent report, and offers the call that would reach it. */
export function NotReceivedBanner({ report, title, testID }: Props): ReactElement {
  const { t } = useFormat();
  const warning = [
    t(report.unanswered > 0 ? 'report.done.notConfirmed' : 'report.done.notReceived'),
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
    </Banner>
  );
}
