import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { makeStyles, space } from '@/theme';

interface Props extends ScrollViewProps {
  /** Runs edge to edge above the content. */
  top?: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling body. With the keyboard open, the first tap reaches its button. */
export function Page({ top, children, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...rest}>
      {top}
      <View style={[styles.content, !!top && styles.underTop]}>{children}</View>
    </ScrollView>
  );
}

const useStyles = makeStyles(() => ({
  content: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.xl, gap: space.lg },
  underTop: { paddingTop: space.lg },
}));
