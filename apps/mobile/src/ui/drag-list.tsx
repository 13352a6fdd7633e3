import { lazy, type ReactElement, type ReactNode, Suspense, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DragHandle } from './drag-handle';
import type DragListViewComponent from './drag-list-view';
import { getColumnStyle } from './screen';
import { Skeleton } from './skeleton';
import { createThemedStyles, radius, space } from './theme';

// The cast restores the type parameter, which React.lazy drops.
const DragListView = lazy(() => import('./drag-list-view')) as typeof DragListViewComponent;

const INITIAL_ROW_COUNT = 30;

interface KeyedItem<Item> {
  key: string;
  item: Item;
}

/** The rows as they were dropped, which show until the caller has handled the move. */
interface Drop<Item> {
  rows: KeyedItem<Item>[];
  completion: Promise<unknown>;
}

function changeKey<Item>(rows: KeyedItem<Item>[], rowIndex: number): KeyedItem<Item>[] {
  return rows.map((row, index) =>
    index === rowIndex ? { ...row, key: `${row.key}:dropped` } : row,
  );
}

export interface DragRow<Item> {
  item: Item;
  index: number;
  /** Goes at the end of the row. A row that leaves it out, such as a heading, cannot be dragged. */
  handle: ReactNode;
}

interface DragListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Rows are measured, so they are spaced with padding and never with margins. */
  renderRow: (row: DragRow<Item>) => ReactNode;
  /** `toIndex` is the item's index after the move. The dropped order shows until this settles. */
  onMove: (fromIndex: number, toIndex: number) => unknown;
  header?: ReactElement;
  footer?: ReactElement;
}

/** A scrolling list whose rows are reordered by a handle. It fills a ScreenFrame. */
export function DragList<Item>({
  items,
  getKey,
  renderRow,
  onMove,
  header,
  footer,
}: DragListProps<Item>): ReactNode {
  const styles = useStyles();
  const [drop, setDrop] = useState<Drop<Item> | null>(null);
  const rows = drop?.rows ?? items.map((item) => ({ key: getKey(item), item }));

  useEffect(() => {
    void drop?.completion.finally(() => requestAnimationFrame(() => setDrop(null)));
  }, [drop]);

  // The library forgets a drag only when the keys change, and otherwise misplaces the next one. So
  // every drop changes them, also one that moves nothing or that `onMove` ignores.
  function finishDrag(droppedRows: KeyedItem<Item>[], fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) {
      setDrop({ rows: changeKey(droppedRows, toIndex), completion: Promise.resolve() });
    } else {
      setDrop({ rows: droppedRows, completion: Promise.resolve(onMove(fromIndex, toIndex)) });
    }
  }

  return (
    <Suspense
      fallback={
        <View style={[getColumnStyle(), styles.content]}>
          <Skeleton />
        </View>
      }
    >
      <DragListView
        data={rows}
        keyExtractor={({ key }) => key}
        renderItem={({ item: row, drag, isActive }) => {
          const index = rows.indexOf(row);
          const handle = (
            <DragHandle onGrab={drag} onCancel={() => finishDrag(rows, index, index)} />
          );
          return (
            <View style={isActive && styles.held}>
              {renderRow({ item: row.item, index, handle })}
            </View>
          );
        }}
        onDragEnd={({ data, from, to }) => finishDrag(data, from, to)}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={StyleSheet.flatten([getColumnStyle(), styles.content])}
      />
    </Suspense>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, paddingTop: space.sm, paddingBottom: space.xl },
  held: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 ${space.xs}px ${space.lg}px -${space.xs}px ${colors.scrim}`,
  },
}));
