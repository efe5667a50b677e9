import { useState, type ReactElement } from 'react';
import { sendTypedDetails } from '@/core/outbox/writing';
import type { OwnReport } from '@/domain/outbox/ownReport';
import {
  detailsMessageOf,
  hasDetails,
  isClosed,
  isStranding,
  lackedBy,
  MAX_VEHICLE_NUMBER_LENGTH,
  readDetails,
  type VehicleDetails,
} from '@/domain/report/followUp';
import { useFormat } from '@/hooks/useFormat';
import { typedFor, useTyped } from '@/stores/typed';
import { VehicleClassPicker } from '../pickers/VehicleClassPicker';
import { DirectionSegments } from '../road/DirectionSegments';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { Stack } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useTakesMessages } from './reach';
import { useWriting } from './useWriting';

function DetailsForm({ report, details }: { report: OwnReport; details: VehicleDetails }): ReactElement {
  const { t } = useFormat();
  const { isBusy, fault, error, type, send } = useWriting(report);
  const lacks = lackedBy(report);
  const faults = fault === 'fields' ? readDetails(details).faults : [];
  const change = (part: VehicleDetails): void =>
    void type({ details: { ...typedFor(report.key).details, ...part } });

  return (
    <Card title={t('followUp.findMe.title')}>
      <Text variant="label" color="secondary">
        {t('followUp.findMe.note')}
      </Text>
      {lacks.direction && (
        <Stack gap="xs">
          <Text variant="label" isMedium>
            {t('report.place.whichSide')}
          </Text>
          <DirectionSegments
            value={details.direction}
            onChange={(direction) => change({ direction })}
            testIDPrefix="find-me"
          />
        </Stack>
      )}
      <VehicleClassPicker
        label={t('road.vehicleClass')}
        value={details.vehicleClass}
        onChange={(vehicleClass) => change({ vehicleClass })}
        testID="find-me-class"
      />
      <TextField
        label={t('followUp.findMe.vehicleNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={details.vehicleNumber ?? ''}
        error={
          faults.includes('vehicleNumber')
            ? t('followUp.fault.tooLong', { length: MAX_VEHICLE_NUMBER_LENGTH })
            : undefined
        }
        onChangeText={(vehicleNumber) => change({ vehicleNumber })}
        testID="find-me-number"
      />
      {lacks.phone && (
        <TextField
          label={t('followUp.findMe.phone')}
          placeholder={t('report.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
          value={details.phone ?? ''}
          error={faults.includes('phone') ? t('report.fault.phone') : undefined}
          onChangeText={(phone) => change({ phone })}
          testID="find-me-phone"
        />
      )}
      <FieldError message={error} />
      <Button
        kind={hasDetails(details) && !isClosed(report) ? 'primary' : 'secondary'}
        label={t('followUp.findMe.send')}
        isBusy={isBusy}
        onPress={() => send(() => sendTypedDetails(report.key))}
        testID="find-me-send"
      />
    </Card>
  );
}

/** Folded at first, since the vehicle may be somebody else's. What was typed shows whatever becomes of the report. */
export function FindMeCard({ report }: { report: OwnReport }): ReactElement | null {
  const { t } = useFormat();
  const details = useTyped(({ byReport }) => byReport[report.key]?.details);
  const isOffered = useTakesMessages() && isStranding(report.content.type) && !isClosed(report);
  const [isOpen, setIsOpen] = useState(hasDetails(details));

  if (detailsMessageOf(report) || !(isOffered || hasDetails(details))) return null;
  if (isOpen) return <DetailsForm report={report} details={details ?? {}} />;
  return (
    <Card holdsRows>
      <Row
        icon="locate-outline"
        title={t('followUp.findMe.title')}
        detail={t('followUp.findMe.offer')}
        endIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        testID="find-me-open"
      />
    </Card>
  );
}
