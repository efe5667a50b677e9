import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ComponentType, type ReactElement } from 'react';
import { TripPickers } from '@/components/pickers/TripPickers';
import { DemoNote } from '@/components/road/DemoNote';
import { MissingRates } from '@/components/road/MissingRates';
import { ReferenceMissing } from '@/components/road/ReferenceMissing';
import { TripWarnings } from '@/components/road/TripWarnings';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Columns, Stack } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import type { Journey } from '@/domain/road/journey';
import { PlanHero } from '@/features/plan/PlanHero';
import type { PlannedJourney } from '@/features/plan/PlannedJourney';
import { SavedTrips } from '@/features/plan/SavedTrips';
import { StartDrive, type OnDrive } from '@/features/plan/StartDrive';
import { usePlan } from '@/features/plan/usePlan';
import { useFormat } from '@/hooks/useFormat';
import { useDrive } from '@/stores/drive';
import { useReference } from '@/stores/reference';

/** These load after the first screen. */
interface Props {
  News: ComponentType<{ journey: Journey }>;
  Details: ComponentType<{ result: PlannedJourney; onDrive: OnDrive }>;
  SampleDrive: ComponentType;
  onDrive: OnDrive;
}

export function PlanScreen({ News, Details, SampleDrive, onDrive }: Props): ReactElement {
  const { t } = useFormat();
  const navigation = useNavigation();
  const hasReference = useReference((state) => state.reference !== undefined);
  const { trip, result, fault, change, calculate } = usePlan();
  const leadsToDrive = useDrive(({ drive }) => drive !== undefined) || result !== undefined;
  // The hero shows the new toll first; a long strip follows it.
  const detailed = useDeferredValue(result);

  return (
    <Page top={<PlanHero result={result} />}>
      {hasReference ? (
        <>
          <TripWarnings trip={trip} />
          {result && <MissingRates quote={result.estimate.toll} />}
          {result && result.estimate.minutes === undefined && (
            <Banner tone="warning" title={t('plan.timeUnavailable')} />
          )}
          <TripPickers trip={trip} onChange={change} testIDPrefix="plan" />
          <FieldError message={fault && t(`road.${fault}`)} />
        </>
      ) : (
        <ReferenceMissing />
      )}
      <Stack gap="sm">
        {leadsToDrive && <StartDrive trip={trip} onDrive={onDrive} kind="primary" testID="plan-drive" />}
        <Columns>
          {hasReference && (
            <Button
              kind={leadsToDrive ? 'raised' : 'primary'}
              label={t('plan.calculate')}
              onPress={calculate}
              testID="plan-calculate"
            />
          )}
          <Button
            kind="raised"
            label={t('plan.tollDetails')}
            onPress={() => navigation.navigate('TollInfo')}
            testID="plan-toll-details"
          />
        </Columns>
        {hasReference && !leadsToDrive && (
          <StartDrive trip={trip} onDrive={onDrive} kind="raised" testID="plan-drive" />
        )}
        {hasReference && <SampleDrive />}
      </Stack>
      {result && detailed && <News journey={detailed.route.journey} />}
      {hasReference && <SavedTrips current={trip} />}
      {result && detailed && <Details result={detailed} onDrive={onDrive} />}
      <DemoNote />
    </Page>
  );
}
