import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { lazy, type ReactElement, type ReactNode, Suspense, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type DragListViewComponent from './drag-list-view';
import { Icon } from './icon';
import { getColumnStyle } from './screen';
import { Skeleton } from './skeleton';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, space } from './theme';

// The cast restores the type parameter, which React.lazy drops.
const DragListView = lazy(() => import('./drag-list-view')) as typeof DragListViewComponent;

const INITIAL_ROW_COUNT = 30;

/** Without `touchAction`, a browser takes a touch on the handle for the start of a scroll. */
const BROWSER_HANDLE_STYLE: object =
  Platform.OS === 'web' ? { touchAction: 'none', cursor: 'grab' } : {};

/** Hidden from screen readers and the keyboard, which move a row through its own controls. */
function DragHandle({ onGrab }: { onGrab: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      testID="drag-handle"
      onStartShouldSetResponder={() => true}
      onResponderGrant={onGrab}
      style={[styles.handle, BROWSER_HANDLE_STYLE]}
    >
      <Icon source={GripVertical} size={22} />
    </View>
  );
}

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
        renderItem={({ item: row, drag, isActive }) => (
          <View style={isActive && styles.held}>
            {renderRow({
              item: row.item,
              index: rows.indexOf(row),
              handle: <DragHandle onGrab={drag} />,
            })}
          </View>
        )}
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
  handle: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  held: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 ${space.xs}px ${space.lg}px -${space.xs}px ${colors.scrim}`,
  },
}));
