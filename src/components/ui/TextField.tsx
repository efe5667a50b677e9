import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { makeStyles, radius, size, space, useTheme } from '@/theme';
import { FieldError } from './FieldError';
import { Inline, Stack } from './layout';
import { Text, textStyle } from './Text';

interface Props extends TextInputProps {
  label: string;
  /** Stands at the end of the label's line, such as a counter. */
  aside?: string;
  error?: string;
}

export function TextField({ label, aside, error, ...input }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Stack gap="xs">
      <Inline>
        <Text variant="label" isMedium fills>
          {label}
        </Text>
        {!!aside && (
          <Text variant="caption" color={error ? 'danger' : 'muted'}>
            {aside}
          </Text>
        )}
      </Inline>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        style={[styles.input, input.multiline && styles.multiline, !!error && styles.faulty]}
        {...input}
      />
      <FieldError message={error} />
    </Stack>
  );
}

const useStyles = makeStyles((theme) => ({
  input: {
    ...textStyle(theme, {}),
    minHeight: size.control,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.field,
  },
  multiline: { minHeight: 2 * size.control, textAlignVertical: 'top' },
  faulty: { borderColor: theme.colors.danger },
}));
