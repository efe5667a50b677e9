import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { makeStyles, space } from '@/theme';
import { useRevealFocusedField } from './useRevealFocusedField';

interface Props extends ScrollViewProps {
  /** Runs edge to edge above the content. */
  top?: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling body. With the keyboard open, the first tap reaches its button. */
export function Page({ top, children, ref, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const page = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => page.current!, []);
  const onLayout = useRevealFocusedField(page);
  return (
    <ScrollView ref={page} onLayout={onLayout} keyboardShouldPersistTaps="handled" {...rest}>
      {top}
      <View style={[styles.content, !!top && styles.underTop]}>{children}</View>
    </ScrollView>
  );
}

const useStyles = makeStyles(() => ({
  content: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.xl, gap: space.lg },
  underTop: { paddingTop: space.lg },
}));
