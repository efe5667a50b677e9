import type { ReactElement } from 'react';
import type { TollQuote } from '@/domain/tolls/quote';
import { useFormat } from '@/hooks/useFormat';
import { Banner } from '../ui/Banner';

export function MissingRates({ quote }: { quote: TollQuote }): ReactElement | null {
  const { t, name } = useFormat();
  const plazas = quote.lines.filter((line) => line.fare === undefined).map((line) => name(line.plaza));
  if (plazas.length === 0) return null;
  return <Banner tone="warning" title={t('tolls.rateUnavailable', { plaza: plazas.join(', ') })} />;
}
