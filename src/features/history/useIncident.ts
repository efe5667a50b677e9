import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { feedQuery, incidentQuery } from '@/core/following/queries';
import { refresh } from '@/core/following/queryClient';
import { markOpened } from '@/core/outbox/reportActions';
import { useAnswer } from '@/hooks/useAnswer';
import type { IncidentLink } from '@/lib/routes';
import { selectReportWithId, useMyReports } from '@/stores/myReports';
import { viewOfOwn, viewOfPublic, type IncidentView } from './incidentView';
import { useRefresh, type Refresh } from './useRefresh';

interface Incident extends Refresh {
  view?: IncidentView;
  checkedAt?: number;
  /** Only its row in the list is on the phone, and the rest could not be had. */
  isPartial: boolean;
}

/** Shows what is on the phone at once, and keeps asking the backend for the rest. */
export function useIncident(link: IncidentLink): Incident {
  const own = useMyReports((state) =>
    'reportKey' in link ? state.byKey[link.reportKey] : selectReportWithId(link.incidentId)(state),
  );
  const id = 'incidentId' in link ? link.incidentId : own?.receipt?.id;
  const query = useMemo(() => incidentQuery(id ?? ''), [id]);
  const detail = useAnswer(query, id !== undefined);
  const listed = useAnswer(feedQuery, false).data?.rows.find((row) => row.id === id);
  const refreshing = useRefresh(async () => id === undefined || refresh(query), detail);

  const isFocused = useIsFocused();
  const newsKey = isFocused && own?.hasNews ? own.key : undefined;
  useEffect(() => {
    if (newsKey) markOpened(newsKey);
  }, [newsKey]);

  return {
    view: own ? viewOfOwn(own) : viewOfPublic(listed, detail.data),
    checkedAt: detail.data?.checkedAt,
    isPartial: !own && !detail.data && detail.isError,
    ...refreshing,
  };
}
