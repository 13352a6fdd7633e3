import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { DragHandle } from './drag-handle';
import { createLazyComponentHook } from './lazy-component';
import { getColumnStyle } from './screen';
import { Skeleton } from './skeleton';
import { createThemedStyles, radius, space } from './theme';

const useDragListView = createLazyComponentHook(() => import('./drag-list-view'));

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

/**
 * A scrolling list whose rows are reordered by a handle. It fills a ScreenFrame.
 * If the drag library cannot be downloaded, the rows show without handles.
 */
export function DragList<Item>({
  items,
  getKey,
  renderRow,
  onMove,
  header,
  footer,
}: DragListProps<Item>): ReactNode {
  const styles = useStyles();
  const { component: DragListView, hasFailed } = useDragListView();
  const heldIndexRef = useRef<number>(null);
  const [drop, setDrop] = useState<Drop<Item> | null>(null);
  const rows = drop?.rows ?? items.map((item) => ({ key: getKey(item), item }));

  useEffect(() => {
    void drop?.completion.finally(() => requestAnimationFrame(() => setDrop(null)));
  }, [drop]);

  // The library forgets a drag only when the keys change, and otherwise misplaces the next one. So
  // every drop changes them, also one that moves nothing or that `onMove` ignores.
  function finishDrag(droppedRows: KeyedItem<Item>[], fromIndex: number, toIndex: number): void {
    heldIndexRef.current = null;
    if (fromIndex === toIndex) {
      setDrop({ rows: changeKey(droppedRows, toIndex), completion: Promise.resolve() });
    } else {
      setDrop({ rows: droppedRows, completion: Promise.resolve(onMove(fromIndex, toIndex)) });
    }
  }

  function cancelDrag(): void {
    const index = heldIndexRef.current;
    if (index !== null) finishDrag(rows, index, index);
  }

  const listProps = {
    data: rows,
    keyExtractor: ({ key }: KeyedItem<Item>) => key,
    ListHeaderComponent: header,
    ListFooterComponent: footer,
    initialNumToRender: INITIAL_ROW_COUNT,
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: StyleSheet.flatten([getColumnStyle(), styles.content]),
  };

  if (hasFailed) {
    return (
      <FlatList
        {...listProps}
        renderItem={({ item: row, index }) => (
          <>{renderRow({ item: row.item, index, handle: null })}</>
        )}
      />
    );
  }
  if (!DragListView) {
    return (
      <View style={listProps.contentContainerStyle}>
        <Skeleton />
      </View>
    );
  }
  return (
    <DragListView
      {...listProps}
      renderItem={({ item: row, drag, isActive }) => (
        <View style={isActive && styles.held}>
          {renderRow({
            item: row.item,
            index: rows.indexOf(row),
            handle: <DragHandle onGrab={drag} onCancel={cancelDrag} />,
          })}
        </View>
      )}
      onDragBegin={(index) => {
        heldIndexRef.current = index;
      }}
      onDragEnd={({ data, from, to }) => finishDrag(data, from, to)}
      // On a phone, a swipe from a handle can start a scroll before the grab has disabled scrolling.
      // That cancels the library's gesture without releasing the row.
      onScrollBeginDrag={cancelDrag}
    />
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
