import { useState, type ReactElement } from 'react';
import { useFormat } from '@/hooks/useFormat';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';

export interface PickerProps<Id extends string> extends Omit<OptionSheetProps<Id>, 'onClose'> {
  icon: IconName;
  /** Leaves out the chevron, where a button beside the row needs the room. */
  isNarrow?: boolean;
  testID: string;
}

/** A row that shows the choice, and opens the list of options. */
export function Picker<Id extends string>({
  icon,
  isNarrow,
  testID,
  ...choice
}: PickerProps<Id>): ReactElement {
  const { t } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choice.options.find((option) => option.id === choice.value)?.label ?? t('common.choose');
  return (
    <>
      <Row
        icon={icon}
        caption={choice.label}
        title={chosen}
        endIcon={isNarrow ? undefined : 'chevron-down'}
        aria-label={`${choice.label}: ${chosen}`}
        testID={testID}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
