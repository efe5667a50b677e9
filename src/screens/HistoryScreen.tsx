import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { RestWhileHidden } from '@/components/RestWhileHidden';
import { ListControls } from '@/components/ui/CardList';
import { Stack } from '@/components/ui/layout';
import { Segments } from '@/components/ui/Segments';
import { AllIncidents } from '@/features/history/AllIncidents';
import { MyReports } from '@/features/history/MyReports';
import { useFormat } from '@/hooks/useFormat';
import type { TabRoutes } from '@/lib/routes';

const LISTS = ['mine', 'all'] as const;

function Lists(): ReactElement {
  const { t } = useFormat();
  const [list, setList] = useState<(typeof LISTS)[number]>('mine');
  return (
    <Stack fills>
      <ListControls>
        <Segments
          label={t('common.screen.History')}
          options={LISTS.map((value) => ({
            value,
            label: t(`history.${value}`),
            testID: `history-${value}`,
          }))}
          value={list}
          onChange={setList}
        />
      </ListControls>
      {list === 'mine' ? <MyReports /> : <AllIncidents />}
    </Stack>
  );
}

export function HistoryScreen(): ReactElement {
  const { params } = useRoute<RouteProp<TabRoutes, 'History'>>();
  return (
    <RestWhileHidden>
      <Lists key={params?.showMineAt} />
    </RestWhileHidden>
  );
}
