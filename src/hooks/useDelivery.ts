import { needsSending, type OwnReport } from '@/domain/outbox/ownReport';
import type { DeliveryState } from '@/helpers/deliveryWords';
import { useConnection } from '@/stores/connection';
import { useMyReports } from '@/stores/myReports';

/** Redraws for this report's own requests only. */
export function useDelivery(report: OwnReport): DeliveryState {
  const job = useMyReports(({ sending }) =>
    sending?.key === report.key && sending.part !== 'message' ? sending : undefined,
  );
  const isConnected = useConnection((state) => state.isConnected || !needsSending(report));
  return { report, job, isConnected };
}
