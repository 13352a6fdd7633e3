/** The lazy chunk that holds the gesture and animation libraries. Screens use `DragList`. */
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DraggableFlatList, { type DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/** Above the platforms' touch slop, so that scrolling and the swipe back win when no row is held. */
const ACTIVATION_DISTANCE = 14;

/** A browser scrolls by itself. Left enabled, the scroll view's gesture handler cancels the drag. */
const SCROLL_HANDLER_PROPS = Platform.OS === 'web' ? { enabled: false } : {};

export default function DragListView<Item>(props: DraggableFlatListProps<Item>): ReactNode {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableFlatList
        {...props}
        {...SCROLL_HANDLER_PROPS}
        activationDistance={ACTIVATION_DISTANCE}
        containerStyle={styles.fill}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
