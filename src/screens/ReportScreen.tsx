import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Confirmation } from '@/features/report/Confirmation';
import { ReportForm } from '@/features/report/ReportForm';
import { useMyReports } from '@/stores/myReports';

export function ReportScreen(): ReactElement {
  const navigation = useNavigation();
  const [savedKey, setSavedKey] = useState<string>();
  const [discards, setDiscards] = useState(0);
  const saved = useMyReports((state) => (savedKey === undefined ? undefined : state.byKey[savedKey]));
  // The next visit starts a new report.
  useFocusEffect(useCallback(() => () => setSavedKey(undefined), []));

  if (!saved)
    return <ReportForm key={discards} onSaved={setSavedKey} onDiscarded={() => setDiscards(discards + 1)} />;
  return (
    <Confirmation
      report={saved}
      onDone={() => navigation.navigate('Tabs', { screen: 'History', params: { showMineAt: Date.now() } })}
    />
  );
}
