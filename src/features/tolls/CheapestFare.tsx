import { useState, type ReactElement } from 'react';
import type { Reference } from '@contract/reference';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/layout';
import { Divider, Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { adviseCommute } from '@/domain/tolls/commute';
import type { TollQuestion } from '@/domain/tolls/quote';
import { useFormat } from '@/hooks/useFormat';

const WORKING_DAYS = 22;
const MOST_ROUND_TRIPS = 99;

export function CheapestFare({
  reference,
  question,
}: {
  reference: Reference;
  question: TollQuestion;
}): ReactElement | null {
  const { t, rupees } = useFormat();
  const [roundTrips, setRoundTrips] = useState(WORKING_DAYS);
  const advice = adviseCommute(reference, question, roundTrips);
  if (!advice) return null;
  const { options, saving, tripsPastCap, breakEvenTrip, annual } = advice;

  return (
    <Card title={t('tolls.cheapest.title')}>
      <Stepper
        label={t('tolls.cheapest.roundTrips')}
        lessLabel={t('tolls.cheapest.fewer')}
        moreLabel={t('tolls.cheapest.more')}
        value={roundTrips}
        max={MOST_ROUND_TRIPS}
        onChange={setRoundTrips}
        testID="commute-trips"
      />
      <Banner
        tone="success"
        icon="checkmark-circle-outline"
        title={t(`tolls.cheapest.verdict.${options[0]!.fare}`)}
        detail={saving > 0 ? t('tolls.cheapest.saving', { amount: rupees(saving) }) : t('tolls.cheapest.tie')}
        testID="commute-verdict"
      />
      <Stack>
        {options.map(({ fare, cost }) => (
          <Row
            key={fare}
            title={t(`tolls.cheapest.fare.${fare}`)}
            detail={
              fare === 'pass' && tripsPastCap > 0 && t('tolls.cheapest.pastCap', { count: tripsPastCap })
            }
            value={rupees(cost)}
            testID={`commute-${fare}`}
          />
        ))}
      </Stack>
      <Text variant="label" color="secondary">
        {breakEvenTrip
          ? t('tolls.cheapest.breakEven', { day: breakEvenTrip })
          : t('tolls.cheapest.neverBreaksEven')}
        {reference.monthlyTripCap === undefined && ` ${t('tolls.cheapest.noCap')}`}
      </Text>
      {annual && (
        <>
          <Divider />
          <Row
            title={t('tolls.cheapest.annual')}
            detail={t('tolls.cheapest.annualTerms', {
              roundTrips: annual.roundTrips,
              crossings: annual.crossingsPerTrip,
              perTrip: rupees(annual.costPerTrip),
            })}
            value={rupees(annual.price)}
            testID="commute-annual"
          />
        </>
      )}
    </Card>
  );
}
