/** The lazy chunk that holds the gesture and animation libraries. Screens use `DragList`. */
import { type ReactNode, useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DraggableFlatList, { type DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/** Above the platforms' touch slop, so that scrolling and the swipe back win when no row is held. */
const ACTIVATION_DISTANCE = 14;

const BROWSER_SCROLL_PROPS: object = {
  // A browser scrolls by itself. Left enabled, the scroll view's gesture handler cancels the drag.
  enabled: false,
  // The library expects row offsets that ignore scrolling, as on phones. react-native-web subtracts
  // the scroll position of every offset parent, so the scroll view must not be one.
  style: { position: 'static', transform: 'none' },
};

/** A move counts only once the row has settled, which takes the default spring over a second. */
const DROP_SPRING = { mass: 0.5, stiffness: 600, damping: 35, energyThreshold: 1e-3 };

const AUTOSCROLL_SPEED = 100;
const AUTOSCROLL_DELAY_MS = 300;

/**
 * In a drag's first frame, the library displaces the row by however far the list has scrolled since
 * the previous drag. Without a delay, that can touch an edge and start scrolling.
 */
function useAutoscrollSpeed(isDragging: boolean): number {
  const [speed, setSpeed] = useState(0);
  useEffect(() => {
    if (!isDragging) return undefined;
    const timeout = setTimeout(() => setSpeed(AUTOSCROLL_SPEED), AUTOSCROLL_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      setSpeed(0);
    };
  }, [isDragging]);
  return speed;
}

export default function DragListView<Item>(props: DraggableFlatListProps<Item>): ReactNode {
  const [isDragging, setDragging] = useState(false);
  const autoscrollSpeed = useAutoscrollSpeed(isDragging);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableFlatList
        {...props}
        {...(Platform.OS === 'web' && BROWSER_SCROLL_PROPS)}
        activationDistance={ACTIVATION_DISTANCE}
        autoscrollSpeed={autoscrollSpeed}
        onDragBegin={() => setDragging(true)}
        onRelease={() => setDragging(false)}
        animationConfig={DROP_SPRING}
        containerStyle={styles.fill}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
