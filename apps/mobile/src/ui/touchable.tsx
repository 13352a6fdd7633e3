import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => unknown;
}

/** react-native-web activates only buttons with the space bar, not checkboxes, radios or tabs. */
function getSpaceBarProps({ role, disabled, onPress }: TouchableProps): object | undefined {
  if (Platform.OS !== 'web' || disabled || !role || role === 'button') return undefined;
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || event.target !== event.currentTarget) return;
      event.preventDefault();
      onPress();
    },
  };
}

/** The base of every control: it has a role, and shows that it is pressed. */
export function Touchable(props: TouchableProps): ReactNode {
  const { role = 'button', style, onPress } = props;
  return (
    <Pressable
      {...props}
      {...getSpaceBarProps(props)}
      role={role}
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
