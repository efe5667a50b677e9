import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, size } from '@/theme';
import { Sheet } from '../sheets/Sheet';
import { Row } from '../ui/Row';

export interface Option<Id extends string> {
  id: Id;
  label: string;
  /** Worded only when the list opens. */
  detail?: () => string;
}

export interface OptionSheetProps<Id extends string> {
  label: string;
  options: Option<Id>[];
  value?: Id;
  onChange: (id: Id) => void;
  onClose: () => void;
}

export function OptionSheet<Id extends string>(props: OptionSheetProps<Id>): ReactElement {
  const { label, options, value, onChange, onClose } = props;
  const styles = useStyles();
  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Row
            key={option.id}
            role="radio"
            style={styles.option}
            aria-checked={option.id === value}
            title={option.label}
            detail={option.detail?.()}
            endIcon={option.id === value ? 'checkmark-circle' : undefined}
            testID={`option-${option.id}`}
            onPress={() => {
              onClose();
              onChange(option.id);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  option: { borderTopWidth: size.hairline, borderColor: colors.hairline },
}));
