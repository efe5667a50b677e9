import type { OwnReport } from '@/domain/outbox/ownReport';
import { reportToQuote } from '@/domain/report/followUp';
import { now } from '@/services/clock';
import { useMyReports } from '@/stores/myReports';

/** From what is in memory, so it never waits for storage. */
export const useReportToQuote = (): OwnReport | undefined =>
  useMyReports(({ byKey }) => reportToQuote(Object.values(byKey), now()));
