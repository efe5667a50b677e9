import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { DeliveryActions } from '@/components/incidents/DeliveryActions';
import { DeliveryStatus } from '@/components/incidents/DeliveryStatus';
import { Banner } from '@/components/ui/Banner';
import { RetryButton } from '@/components/RetryButton';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Stack } from '@/components/ui/layout';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { inListOrder, shownStatusOf, type OwnReport } from '@/domain/outbox/ownReport';
import { currentNoteOf } from '@/domain/timeline/progress';
import { queuedWords } from '@/helpers/deliveryWords';
import { useAnswer } from '@/hooks/useAnswer';
import { useFormat } from '@/hooks/useFormat';
import { ownReportsQuery, refreshOwnReports } from '@/core/following/ownReports';
import { openStoredReports } from '@/core/outbox/openOutbox';
import { useMyReports } from '@/stores/myReports';
import { IncidentCard } from './IncidentCard';
import { LastChecked } from './LastChecked';
import { useRefresh } from './useRefresh';

const OwnReportCard = memo(function OwnReportCard({ report }: { report: OwnReport }): ReactElement {
  const format = useFormat();
  const { inLanguage } = format;
  const status = shownStatusOf(report);
  const action = currentNoteOf(report.progress);
  return (
    <IncidentCard
      link={{ reportKey: report.key }}
      incident={report.content}
      status={status}
      at={report.savedAt}
      reference={report.receipt?.ref}
      latest={inLanguage(action?.note, action?.noteHi)}
      mark={report.isHidden ? 'hidden' : report.hasNews ? 'news' : undefined}
      actions={<DeliveryActions key={report.key} report={report} />}
    >
      {status === 'QUEUED' && (
        <Text variant="label" color="warning" isMedium>
          {queuedWords(report, format)}
        </Text>
      )}
      <DeliveryStatus report={report} />
    </IncidentCard>
  );
});

const renderReport = ({ item }: { item: OwnReport }): ReactElement => <OwnReportCard report={item} />;
const keyOf = (report: OwnReport): string => report.key;

function UnopenedReports(): ReactElement | null {
  const { t } = useFormat();
  const count = useMyReports((state) => state.unopenedKeys.length);
  const didReadFail = useMyReports((state) => state.didReadFail);
  if (count === 0 && !didReadFail) return null;
  return (
    <Banner
      tone="warning"
      title={count > 0 ? t('history.unopened', { count }) : t('history.readFailed')}
      detail={t('history.unopenedDetail')}
    >
      {didReadFail && <RetryButton kind="raised" onPress={openStoredReports} />}
    </Banner>
  );
}

export function MyReports(): ReactElement {
  const { t } = useFormat();
  const navigation = useNavigation();
  const byKey = useMyReports((state) => state.byKey);
  const check = useAnswer(ownReportsQuery);
  const refresh = useRefresh(refreshOwnReports, check);
  const [showsHidden, setShowsHidden] = useState(false);

  const all = useMemo(() => inListOrder(Object.values(byKey)), [byKey]);
  const shown = useMemo(() => all.filter((report) => showsHidden || !report.isHidden), [all, showsHidden]);
  const hiddenCount = all.filter((report) => report.isHidden).length;

  return (
    <CardList
      // Recycled rows move on screen but not in the page, where a screen reader would keep the old order.
      key={all.map(keyOf).join()}
      data={shown}
      renderItem={renderReport}
      keyExtractor={keyOf}
      refreshing={refresh.isRefreshing}
      onRefresh={refresh.refresh}
      ListHeaderComponent={
        <Stack>
          <UnopenedReports />
          <LastChecked
            at={all.some((report) => report.receipt) ? check.data?.checkedAt : undefined}
            {...refresh}
          />
        </Stack>
      }
      ListEmptyComponent={
        <StateMessage
          icon="document-text-outline"
          title={t(hiddenCount > 0 ? 'history.allHidden' : 'history.noneMine')}
          detail={t('history.noneMineDetail')}
        >
          <Button
            kind="primary"
            label={t('history.makeReport')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Report' })}
          />
        </StateMessage>
      }
      ListFooterComponent={
        hiddenCount === 0 ? null : (
          <Button
            kind="link"
            label={
              showsHidden ? t('history.leaveOutHidden') : t('history.showHidden', { number: hiddenCount })
            }
            onPress={() => setShowsHidden(!showsHidden)}
            testID="history-hidden"
          />
        )
      }
    />
  );
}
