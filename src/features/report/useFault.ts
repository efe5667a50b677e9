import { create } from 'zustand';
import { blankDraft, faultsIn, type DraftField } from '@/domain/report/draft';
import { useFormat } from '@/hooks/useFormat';
import { useDraft, type DraftState } from '@/stores/draft';

/** Whether the marker field holds something that is no km on this road. The draft then keeps its earlier place. */
export const useMarkerFault = create<boolean>(() => false);

/** Nothing is called a fault until Submit has been tried, except a description that has run over. */
export function selectFaults({ draft, problem }: DraftState): DraftField[] {
  const faults = faultsIn(draft ?? blankDraft('', 0));
  return problem?.reason === 'faults' ? faults : faults.filter((field) => field === 'description');
}

export function useFault(field: DraftField): string | undefined {
  const { t } = useFormat();
  return useDraft((state) => selectFaults(state).includes(field)) ? t(`report.fault.${field}`) : undefined;
}
