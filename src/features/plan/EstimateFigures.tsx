import type { ReactElement } from 'react';
import { Figure } from '@/components/ui/Figure';
import { Inline } from '@/components/ui/layout';
import type { Estimate } from '@/domain/tolls/estimate';
import { useFormat } from '@/hooks/useFormat';
import { estimateWords } from './planWords';

export function EstimateFigures({ estimate }: { estimate?: Estimate }): ReactElement {
  const format = useFormat();
  const words = estimate && estimateWords(estimate, format);
  return (
    <Inline wraps>
      {(['distance', 'time', 'toll'] as const).map((figure) => (
        <Figure
          key={figure}
          label={format.t(`plan.${figure}`)}
          value={words?.[figure]}
          isOnHero
          testID={`plan-${figure}`}
        />
      ))}
    </Inline>
  );
}
