import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Stack } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { adviseCommute, MOST_ROUND_TRIPS, readRoundTrips, type CommuteAdvice } from '@/domain/tolls/commute';
import type { TollQuestion } from '@/domain/tolls/quote';
import { useFormat } from '@/hooks/useFormat';
import type { Road } from '@/stores/reference';
import { optionDetail, verdictWords } from './commuteWords';

const WORKING_DAYS = 22;

function Comparison({ advice, hasCap }: { advice: CommuteAdvice; hasCap: boolean }): ReactElement {
  const format = useFormat();
  const { t, rupees } = format;
  const { options, pass } = advice;
  return (
    <>
      <Banner
        tone="success"
        icon="checkmark-circle-outline"
        {...verdictWords(advice, format)}
        testID="commute-verdict"
      />
      <Stack>
        {options.map(({ fare, cost }) => (
          <Row
            key={fare}
            title={t(`tolls.cheapest.fare.${fare}`)}
            detail={optionDetail(fare, advice, format)}
            value={rupees(cost)}
            testID={`commute-${fare}`}
          />
        ))}
      </Stack>
      {pass && (
        <Text variant="label" color="secondary">
          {pass.breakEvenTrip
            ? t('tolls.cheapest.breakEven', { day: pass.breakEvenTrip })
            : t('tolls.cheapest.neverBreaksEven')}
          {!hasCap && ` ${t('tolls.cheapest.noCap')}`}
        </Text>
      )}
    </>
  );
}

export function CheapestFare({
  reference,
  question,
}: {
  reference: Road;
  question: TollQuestion;
}): ReactElement | null {
  const { t } = useFormat();
  const [roundTrips, setRoundTrips] = useState(WORKING_DAYS);
  const [unreadText, setUnreadText] = useState<string>();
  const advice = adviseCommute(reference, question, roundTrips);
  if (!advice) return null;

  function take(text: string): void {
    const typed = readRoundTrips(text);
    setUnreadText(typed ? undefined : text);
    if (typed) setRoundTrips(typed);
  }

  return (
    <Card title={t('tolls.cheapest.title')}>
      <Stepper
        label={t('tolls.cheapest.roundTrips')}
        lessLabel={t('tolls.cheapest.fewer')}
        moreLabel={t('tolls.cheapest.more')}
        value={roundTrips}
        unreadText={unreadText}
        max={MOST_ROUND_TRIPS}
        onChangeText={take}
        testID="commute-trips"
      />
      {unreadText === undefined ? (
        <Comparison advice={advice} hasCap={reference.monthlyTripCap !== undefined} />
      ) : (
        <FieldError message={t('tolls.cheapest.outOfRange', { most: MOST_ROUND_TRIPS })} />
      )}
    </Card>
  );
}
