import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactNode, useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { MIN_TOUCH_SIZE } from './theme';

const IS_BROWSER = Platform.OS === 'web';

/** Without `touchAction`, a browser takes a touch on the handle for the start of a scroll. */
const BROWSER_STYLE: object = { touchAction: 'none', cursor: 'grab' };

interface DragHandleProps {
  onGrab: () => void;
  /** For a click in a browser, which can be over before the drag library has noticed the pointer. */
  onCancel: () => void;
}

/**
 * Grabs the row before the list's own listener sees the pointer. In the other order, the drag library
 * displaces the row for one frame, which can start an automatic scroll. Returns the cleanup function.
 */
function listenForPointer(element: HTMLElement, { onGrab, onCancel }: DragHandleProps): () => void {
  function handlePress(press: PointerEvent): void {
    if (press.button !== 0) return;
    const handleRelease = (release: PointerEvent): void => {
      if (release.x === press.x && release.y === press.y) onCancel();
    };
    element.ownerDocument.addEventListener('pointerup', handleRelease, { once: true });
    onGrab();
  }
  element.addEventListener('pointerdown', handlePress);
  return () => element.removeEventListener('pointerdown', handlePress);
}

/** Hidden from screen readers and the keyboard, which move a row through its own controls. */
export function DragHandle({ onGrab, onCancel }: DragHandleProps): ReactNode {
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!IS_BROWSER) return undefined;
    return listenForPointer(viewRef.current as unknown as HTMLElement, { onGrab, onCancel });
  }, [onCancel, onGrab]);

  return (
    <View
      ref={viewRef}
      aria-hidden
      testID="drag-handle"
      onStartShouldSetResponder={() => !IS_BROWSER}
      onResponderGrant={onGrab}
      style={[styles.handle, IS_BROWSER && BROWSER_STYLE]}
    >
      <Icon source={GripVertical} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
