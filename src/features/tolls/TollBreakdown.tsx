import { memo, useDeferredValue, type ReactElement } from 'react';
import { MissingRates } from '@/components/road/MissingRates';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/layout';
import { Divider, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { toMetres } from '@/domain/road/chainage';
import {
  appliesFrom,
  nextTollChange,
  quoteToll,
  type TollLine,
  type TollQuestion,
  type TripType,
} from '@/domain/tolls/quote';
import { chargingOf } from '@/domain/tolls/tariff';
import type { Format } from '@/helpers/format';
import { fareWords, lineName } from '@/helpers/tollWords';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useReference, type Road } from '@/stores/reference';

interface Props {
  reference: Road;
  question: TollQuestion;
  tripType: TripType;
}

function lineDetail(line: TollLine, { t, name, marker }: Format): string {
  return [
    line.kind === 'pair' && t('tolls.paidAtExit'),
    marker(toMetres(line.paidAt.chainageKm)),
    line.kind === 'plaza' && line.pairedWith && t('tolls.pairedWith', { plaza: name(line.pairedWith) }),
    line.kind === 'plaza' && line.onlyOn && t(`tolls.onlyOn.${line.onlyOn}`),
  ]
    .filter(Boolean)
    .join(' · ');
}

function meaningOf(tripType: TripType, cap: number | undefined, { t }: Format): string {
  if (tripType !== 'monthly') return t(`tolls.meaning.${tripType}`);
  return cap === undefined ? t('tolls.meaning.monthlyUncapped') : t('tolls.meaning.monthly', { cap });
}

const FareLines = memo(function FareLines({ lines }: { lines: TollLine[] }): ReactElement {
  const format = useFormat();
  return (
    <Stack>
      {lines.map((line) => (
        <Row
          key={`${line.kind} ${line.paidAt.id}`}
          title={lineName(line, format)}
          detail={lineDetail(line, format)}
          value={fareWords(line.fare, format)}
          testID="toll-line"
        />
      ))}
    </Stack>
  );
});

export function TollBreakdown({ reference, question, tripType }: Props): ReactElement {
  const format = useFormat();
  const { t, rupees, date } = format;
  const now = useNow();
  const syncedAt = useReference((state) => state.syncedAt);
  const quote = quoteToll(reference, question, tripType);
  // The new total shows first; a long list of plazas follows it.
  const lines = useDeferredValue(quote.lines);
  const since = appliesFrom(quote);
  const change = nextTollChange(reference, question, tripType);
  const total = quote.total === undefined ? undefined : rupees(quote.total);
  useAnnouncement(total && `${t('tolls.total')} ${total}`);

  return (
    <Card>
      {quote.hasNoPass ? (
        <Banner tone="neutral" icon="information-circle-outline" title={t('tolls.noPass')} />
      ) : (
        <Stack role="status">
          <Text variant="label" color="secondary">
            {t('tolls.total')} · {meaningOf(tripType, reference.monthlyTripCap, format)}
          </Text>
          {total && (
            <Text variant="display" testID="toll-total">
              {total}
            </Text>
          )}
        </Stack>
      )}
      <MissingRates quote={quote} />
      {change && (
        <Banner
          tone="accent"
          icon="calendar-outline"
          title={t(
            quote.total === undefined
              ? 'tolls.startsAt'
              : change.total > quote.total
                ? 'tolls.rises'
                : 'tolls.falls',
            {
              amount: rupees(change.total),
              date: date(change.date),
            },
          )}
        />
      )}
      <Divider />
      {quote.lines.length === 0 && !quote.hasNoPass && <Text color="secondary">{t('tolls.noPlaza')}</Text>}
      <FareLines lines={lines} />
      <Text variant="label" color="secondary" testID="toll-charging">
        {t(`tolls.charging.${chargingOf(reference)}`)}
        {lines.some((line) => line.kind === 'pair' && line.onlyOn) && ` ${t('tolls.noReturnFare')}`}
      </Text>
      <Text variant="caption" color="muted">
        {[
          since && t('tolls.appliesFrom', { date: date(since) }),
          t('tolls.lastChecked', { when: format.when(syncedAt ?? now, now) }),
        ]
          .filter(Boolean)
          .join('\n')}
      </Text>
    </Card>
  );
}
