import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { useListData } from './useListData';

// Left on, FlashList holds its place after a re-sort, and the new first row hides above the fold.
const FROM_THE_TOP = { disabled: true };

const Gap = (): ReactElement => <View style={styles.gap} />;

/** A long list of cards within the page's gutters. */
export function CardList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Gap}
      {...props}
      data={useListData(props.data)}
    />
  );
}

/** Controls that stay put above such a list. */
export function ListControls({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.xl },
  gap: { height: space.md },
  controls: { paddingHorizontal: space.gutter, paddingBottom: space.sm, gap: space.sm },
});
