import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Confirmation } from '@/features/report/Confirmation';
import { ReportForm } from '@/features/report/ReportForm';
import type { TabRoutes } from '@/lib/routes';
import { stopAll } from '@/lib/async';
import { useDraft } from '@/stores/draft';
import { useMyReports } from '@/stores/myReports';

export function ReportScreen(): ReactElement {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'Report'>>();
  const [savedKey, setSavedKey] = useState<string>();
  const saved = useMyReports((state) => (savedKey === undefined ? undefined : state.byKey[savedKey]));
  const generation = useDraft((state) => state.generation);

  // The next visit, or a tap on the tab while here, starts a new report.
  useEffect(() => {
    const startAnother = (): void => setSavedKey(undefined);
    return stopAll(
      navigation.addListener('blur', startAnother),
      navigation.addListener('tabPress', () => navigation.isFocused() && startAnother()),
    );
  }, [navigation]);

  function leave(): void {
    // No blur comes when the report's own screen opens in the same step.
    setSavedKey(undefined);
    navigation.navigate('History', { showMineAt: Date.now() });
  }

  if (!saved) return <ReportForm key={generation} onSaved={setSavedKey} />;
  return <Confirmation report={saved} onDone={leave} />;
}
