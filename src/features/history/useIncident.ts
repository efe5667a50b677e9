import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import type { IncidentLink } from '@/lib/routes';
import { feedQuery, incidentQuery, ownReportsQuery, queryClient } from '@/core/following/queries';
import { refresh } from '@/core/following/refresh';
import { markOpened } from '@/core/outbox/reportActions';
import { selectReportWithId, useMyReports } from '@/stores/myReports';
import { viewOfOwn, viewOfPublic, type IncidentView } from './incidentView';
import { useRefresh, type Refresh } from './useRefresh';

interface Incident extends Refresh {
  view?: IncidentView;
  checkedAt: number;
}

/** Shows what is on the phone at once, and asks the backend for the rest. */
export function useIncident(link: IncidentLink): Incident {
  const own = useMyReports((state) =>
    'reportKey' in link ? state.byKey[link.reportKey] : selectReportWithId(link.incidentId)(state),
  );
  const id = 'incidentId' in link ? link.incidentId : own?.receipt?.id;
  const detail = useQuery({ ...incidentQuery(id ?? ''), enabled: false }, queryClient);
  const ownCheckedAt = useQuery({ ...ownReportsQuery, enabled: false }, queryClient).dataUpdatedAt;
  const listed = useQuery(
    { ...feedQuery, enabled: false, select: (rows) => rows.find((row) => row.id === id) },
    queryClient,
  ).data;
  const refreshing = useRefresh(
    useCallback(async () => id === undefined || refresh(incidentQuery(id)), [id]),
  );

  const isFocused = useIsFocused();
  const newsKey = isFocused && own?.hasNews ? own.key : undefined;
  useEffect(() => {
    if (newsKey) markOpened(newsKey);
  }, [newsKey]);

  return {
    view: own ? viewOfOwn(own) : viewOfPublic(listed, detail.data),
    checkedAt: Math.max(detail.dataUpdatedAt, own?.receipt && !own.isHidden ? ownCheckedAt : 0),
    ...refreshing,
  };
}
