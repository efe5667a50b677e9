import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isUnsent, type OwnReport } from '@/domain/outbox/ownReport';
import { isClosed } from '@/domain/report/followUp';
import { ownReportMessage } from '@/helpers/shareWords';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { space } from '@/theme';
import { CallButton } from '../CallButton';
import { share } from '../share';
import { Button } from '../ui/Button';
import { Columns } from '../ui/layout';
import { useControlNumber, useTakesMessages } from './reach';

interface Props {
  report: OwnReport;
  /** `none` is for a screen that already offers the call. */
  call: 'primary' | 'secondary' | 'none';
  onWrite: () => void;
}

/** Call, Message and Share, as far as each makes sense for the report. */
export function ReportShortcuts({ report, call, onWrite }: Props): ReactElement {
  const format = useFormat();
  const { t } = format;
  const road = useRoad();
  const number = useControlNumber();
  const canWrite = useTakesMessages() && !isClosed(report);
  // An unsent report's banner has the call.
  const canCall = call !== 'none' && !isUnsent(report) && !isClosed(report);
  const style = canCall && canWrite && styles.oneOfThree;
  return (
    <Columns>
      {canCall && (
        <CallButton
          kind={call}
          label={t('followUp.call')}
          aria-label={t('followUp.callLabel', { number })}
          number={number}
          style={style}
          testID="report-phone-call"
        />
      )}
      {canWrite && (
        <Button
          icon="chatbubble-outline"
          label={t('followUp.write')}
          onPress={onWrite}
          style={style}
          testID="report-write"
        />
      )}
      <Button
        icon="share-social-outline"
        label={t('common.share')}
        onPress={() => share(ownReportMessage(road, report, format))}
        style={style}
        testID="report-share"
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  oneOfThree: { flexDirection: 'column', gap: 0, paddingHorizontal: space.xs },
});
