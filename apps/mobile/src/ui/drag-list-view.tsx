/** The lazy chunk that holds the gesture and animation libraries. Screens use `DragList`. */
import { type ReactNode, useRef } from 'react';
import { InteractionManager, Platform, StyleSheet } from 'react-native';
import DraggableFlatList, { type DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

/** Above the platforms' touch slop, so that scrolling and the swipe back win when no row is held. */
const ACTIVATION_DISTANCE = 14;

const BROWSER_SCROLL_PROPS: object = {
  // A browser scrolls by itself. Left enabled, the scroll view's gesture handler cancels the drag.
  enabled: false,
  // The library expects row offsets that ignore scrolling, as on phones. react-native-web subtracts
  // the scroll position of every offset parent, so the scroll view must not be one.
  style: { position: 'static', transform: 'none' },
};

// The library resets itself through InteractionManager after a drop. Without a deadline, a browser
// waits for idle time, which can come seconds later and abort the next drag.
const INTERACTION_DEADLINE_MS = 50;
if (Platform.OS === 'web') InteractionManager.setDeadline(INTERACTION_DEADLINE_MS);

/**
 * A move counts only once the row has settled, which takes the default spring over a second. On a
 * phone, a row keeps the offset of its last frame, which `energyThreshold` holds below one pixel.
 */
const DROP_SPRING = { mass: 0.5, stiffness: 600, damping: 35, energyThreshold: 1e-5 };

export default function DragListView<Item>(props: DraggableFlatListProps<Item>): ReactNode {
  const translationRef = useRef<SharedValue<number>>(null);

  function beginDrag(index: number): void {
    // A swipe that held no row leaves its translation behind, and a tapped row would then stay held.
    translationRef.current?.set(0);
    props.onDragBegin?.(index);
  }

  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableFlatList
        {...props}
        {...(Platform.OS === 'web' && BROWSER_SCROLL_PROPS)}
        activationDistance={ACTIVATION_DISTANCE}
        onAnimValInit={({ touchTranslate }) => {
          translationRef.current = touchTranslate;
        }}
        onDragBegin={beginDrag}
        animationConfig={DROP_SPRING}
        containerStyle={styles.fill}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
