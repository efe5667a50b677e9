import type { ReactElement } from 'react';
import type { Trip } from '@/domain/road/trip';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles } from '@/theme';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Inline, Stack } from '../ui/layout';
import { Divider } from '../ui/Row';
import { Picker } from './Picker';
import { useInterchangeOptions } from './useInterchangeOptions';
import { VehicleClassPicker } from './VehicleClassPicker';

interface Props {
  trip: Trip;
  onChange: (change: Partial<Trip>) => void;
  testIDPrefix: string;
}

/** Entry, exit, swap and vehicle class. */
export function TripPickers({ trip, onChange, testIDPrefix }: Props): ReactElement {
  const { t } = useFormat();
  const styles = useStyles();
  const interchanges = useInterchangeOptions();
  return (
    <Card holdsRows>
      <Inline>
        <Stack fills>
          <Picker
            icon="radio-button-on-outline"
            label={t('road.entry')}
            options={interchanges}
            isNarrow
            value={trip.entryId}
            onChange={(entryId) => onChange({ entryId })}
            testID={`${testIDPrefix}-entry`}
          />
          <Divider />
          <Picker
            icon="flag-outline"
            label={t('road.exit')}
            options={interchanges}
            isNarrow
            value={trip.exitId}
            onChange={(exitId) => onChange({ exitId })}
            testID={`${testIDPrefix}-exit`}
          />
        </Stack>
        <IconButton
          icon="swap-vertical"
          color="accent"
          label={t('road.swap')}
          onPress={() => onChange({ entryId: trip.exitId, exitId: trip.entryId })}
          style={styles.swap}
          testID={`${testIDPrefix}-swap`}
        />
      </Inline>
      <Divider />
      <VehicleClassPicker
        label={t('road.vehicleClass')}
        value={trip.vehicleClass}
        onChange={(vehicleClass) => onChange({ vehicleClass })}
        testID={`${testIDPrefix}-class`}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  swap: { backgroundColor: colors.field },
}));
