import { useOutlook } from '@/core/drive/driveOutlook';
import { METRES_IN } from '@/helpers/format';
import { useFormat } from '@/hooks/useFormat';

type State = ReturnType<typeof useOutlook.getState>;

/** One of the outlook's distances in words. It redraws only when the tenth that it shows changes. */
export function useDistance(select: (outlook: State) => number | undefined): string | undefined {
  const { distance, units } = useFormat();
  const stepM = METRES_IN[units] / 10;
  const steps = useOutlook((outlook) => {
    const metres = select(outlook);
    return metres === undefined ? undefined : Math.round(metres / stepM);
  });
  return steps === undefined ? undefined : distance(steps * stepM);
}
