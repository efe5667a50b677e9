import type { CommuteAdvice, CommuteOption } from '@/domain/tolls/commute';
import type { Format } from '@/helpers/format';

export function verdictWords({ options }: CommuteAdvice, format: Format): { title: string; detail?: string } {
  const { t, rupees } = format;
  const [best, next] = options;
  if (!best || !next) return { title: t('tolls.cheapest.onlySingles') };
  const title = t(`tolls.cheapest.verdict.${best.fare}`);
  // The annual pass is for private cars only, so a taxi is told the best without it.
  if (best.fare === 'annual' && next.fare !== 'annual') {
    const without = t(`tolls.cheapest.withoutAnnual.${next.fare}`, { amount: rupees(next.cost) });
    return { title, detail: `${t('tolls.cheapest.annualMonth', { amount: rupees(best.cost) })} ${without}` };
  }
  const saving = next.cost - best.cost;
  return {
    title,
    detail: saving > 0 ? t('tolls.cheapest.saving', { amount: rupees(saving) }) : t('tolls.cheapest.tie'),
  };
}

export function optionDetail(
  fare: CommuteOption['fare'],
  { pass, annual }: CommuteAdvice,
  { t, rupees }: Format,
): string | undefined {
  if (fare === 'pass' && pass?.tripsPastCap) return t('tolls.cheapest.pastCap', { count: pass.tripsPastCap });
  if (fare !== 'annual' || !annual) return undefined;
  const { price, roundTrips, crossingsPerTrip } = annual;
  return t('tolls.cheapest.annualTerms', { price: rupees(price), roundTrips, count: crossingsPerTrip });
}
