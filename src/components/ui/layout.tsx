import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { space, useTheme } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the spare room of its parent. */
  fills?: boolean;
}

const filling = { flex: 1 };

export function Stack({ gap, fills, style, ...rest }: Props): ReactElement {
  return <View style={[gap && { gap: space[gap] }, fills && filling, style]} {...rest} />;
}

export function Inline({ gap = 'sm', wraps, style, ...rest }: Props & { wraps?: boolean }): ReactElement {
  const flexWrap = wraps ? 'wrap' : 'nowrap';
  return (
    <Stack gap={gap} style={[{ flexDirection: 'row', alignItems: 'center', flexWrap }, style]} {...rest} />
  );
}

/** Equal columns, or a stack when the text is large. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  if (useTheme().isLargeText) return <Stack gap="sm">{children}</Stack>;
  return (
    <Inline style={{ alignItems: 'stretch' }}>
      {Children.map(children, (child) => child && <View style={column}>{child}</View>)}
    </Inline>
  );
}

const column = { flex: 1, justifyContent: 'center' } as const;
