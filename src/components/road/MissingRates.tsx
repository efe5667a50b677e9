import type { ReactElement } from 'react';
import type { TollLine, TollQuote } from '@/domain/tolls/quote';
import { lineName } from '@/helpers/tollWords';
import { useFormat } from '@/hooks/useFormat';
import { Banner } from '../ui/Banner';
import { RetryRoad } from './RetryRoad';
import { useIsRoadOutdated } from './useIsRoadOutdated';

function MissingBanner({ lines }: { lines: TollLine[] }): ReactElement {
  const format = useFormat();
  // The banner about old rates has the screen's Retry.
  const isOutdated = useIsRoadOutdated();
  const plaza = lines.map((line) => lineName(line, format)).join(', ');
  return (
    <Banner tone="warning" title={format.t('tolls.rateUnavailable', { plaza })}>
      {!isOutdated && <RetryRoad kind="raised" ifNoBetter={format.t('tolls.stillNoRate')} />}
    </Banner>
  );
}

export function MissingRates({ quote }: { quote: TollQuote }): ReactElement | null {
  const lines = quote.lines.filter((line) => line.fare === undefined);
  return lines.length === 0 ? null : <MissingBanner lines={lines} />;
}
