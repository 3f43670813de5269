import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { floatingClearance, gutter, space } from '../../styles/metrics.ts';

type Props<T> = Pick<
  FlashListProps<T>,
  'onEndReached' | 'onRefresh' | 'refreshing' | 'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> & {
  items: readonly T[];
  columns: 2 | 3;
  renderTile: (item: T) => ReactElement;
  /** The grid goes back to its top when this changes. */
  query?: unknown;
};

const TileGrid = <T extends { id: string }>({ items, columns, renderTile, query, ...list }: Props<T>): ReactElement => {
  const ref = useRef<FlashListRef<T>>(null);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  return (
    <FlashList
      ref={ref}
      data={items}
      numColumns={columns}
      // A phone's default. A browser's is twice that, for a mouse wheel on a wide window.
      drawDistance={250}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderTile(item)}</View>}
      // A new first tile should come into view, not push the grid down behind the header.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.grid}
      {...list}
    />
  );
};

const halfGap = space.md / 2;

const styles = StyleSheet.create({
  grid: { paddingHorizontal: gutter - halfGap, paddingTop: halfGap, paddingBottom: floatingClearance },
  cell: { padding: halfGap },
});

export default TileGrid;
