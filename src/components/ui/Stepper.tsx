import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { makeStyles, radius, size } from '@/theme';
import { IconButton } from './Button';
import { Inline } from './layout';
import { Text, textStyle } from './Text';

interface Props {
  label: string;
  lessLabel: string;
  moreLabel: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
  testID: string;
}

/** A whole number from 1 to `max`, stepped or typed. */
export function Stepper({ label, lessLabel, moreLabel, value, max, onChange, testID }: Props): ReactElement {
  const styles = useStyles();
  // What is in the field while it is not yet a number, such as nothing at all.
  const [unfinished, setUnfinished] = useState<string>();

  function set(text: string): void {
    const typed = Number(text);
    const isValid = Number.isInteger(typed) && typed >= 1 && typed <= max;
    setUnfinished(isValid ? undefined : text);
    if (isValid) onChange(typed);
  }

  return (
    <Inline wraps>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Inline gap="xs">
        <IconButton
          icon="remove"
          tapRule="repeats"
          label={lessLabel}
          disabled={value <= 1}
          onPress={() => set(`${value - 1}`)}
          style={styles.step}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          maxLength={String(max).length}
          selectTextOnFocus
          value={unfinished ?? String(value)}
          onChangeText={set}
          onBlur={() => setUnfinished(undefined)}
          style={styles.input}
          testID={testID}
        />
        <IconButton
          icon="add"
          tapRule="repeats"
          label={moreLabel}
          disabled={value >= max}
          onPress={() => set(`${value + 1}`)}
          style={styles.step}
        />
      </Inline>
    </Inline>
  );
}

const useStyles = makeStyles((theme) => ({
  label: { flexGrow: 1, flexBasis: theme.isLargeText ? '100%' : 0 },
  step: { backgroundColor: theme.colors.field },
  input: {
    ...textStyle(theme, { isMedium: true }),
    width: size.row,
    minHeight: size.target,
    textAlign: 'center',
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: theme.colors.outline,
  },
}));
