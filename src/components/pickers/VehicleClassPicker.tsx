import type { ReactElement } from 'react';
import { VEHICLE_CLASSES, type VehicleClass } from '@contract/reference';
import { useFormat } from '@/hooks/useFormat';
import { Picker, type PickerProps } from './Picker';

type Props = Omit<PickerProps<VehicleClass>, 'options' | 'icon'>;

export function VehicleClassPicker(props: Props): ReactElement {
  const { t } = useFormat();
  const options = VEHICLE_CLASSES.map((id) => ({
    id,
    label: t(`road.vehicle.${id}`),
    detail: () => t(`road.vehicleExamples.${id}`),
  }));
  return <Picker icon={props.value === 'CAR' ? 'car-outline' : 'bus-outline'} options={options} {...props} />;
}
