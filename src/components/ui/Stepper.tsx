import type { ReactElement } from 'react';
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
  /** What is in the field while that is not the value, such as nothing at all. */
  unreadText?: string;
  max: number;
  /** Given what was typed, or the number stepped to. */
  onChangeText: (text: string) => void;
  testID: string;
}

/** A whole number from 1 to `max`, stepped or typed. */
export function Stepper(props: Props): ReactElement {
  const { label, lessLabel, moreLabel, value, unreadText, max, onChangeText, testID } = props;
  const styles = useStyles();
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
          onPress={() => onChangeText(`${value - 1}`)}
          style={styles.step}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          value={unreadText ?? String(value)}
          onChangeText={onChangeText}
          style={styles.input}
          testID={testID}
        />
        <IconButton
          icon="add"
          tapRule="repeats"
          label={moreLabel}
          disabled={value >= max}
          onPress={() => onChangeText(`${value + 1}`)}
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
