import type { ComponentProps, ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { ListCardSlice } from './card';
import { Column } from './layout';
import { QueryStatus } from './query-status';
import { getColumnStyle, type Screen, ScreenFrame, useRefreshControl } from './screen';
import { space } from './theme';

interface ListScreenProps<Item> extends ComponentProps<typeof Screen> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  onEndReached?: () => void;
}

/** A Screen whose `children` are followed by one card of virtualized rows. */
export function ListScreen<Item>({
  items,
  getKey,
  renderRow,
  onEndReached,
  children,
  header,
  footer,
  width,
  query,
  skeletonHeights,
}: ListScreenProps<Item>): ReactNode {
  const columnStyle = getColumnStyle(width);
  return (
    <ScreenFrame footer={footer}>
      <FlatList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <View style={columnStyle}>
            <ListCardSlice isFirst={index === 0} isLast={index === items.length - 1}>
              {renderRow(item)}
            </ListCardSlice>
          </View>
        )}
        ListHeaderComponent={
          <Column gap="lg" style={[columnStyle, styles.header]}>
            {header}
            {query && <QueryStatus query={query} skeletonHeights={skeletonHeights} />}
            {children}
          </Column>
        }
        contentContainerStyle={styles.content}
        onEndReached={onEndReached}
        initialNumToRender={15}
        windowSize={5}
        // Lets the keyboard scroll rows that have no control of their own.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(query)}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.sm },
  content: { paddingBottom: space.xl },
});
