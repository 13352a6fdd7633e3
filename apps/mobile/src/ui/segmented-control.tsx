import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SelectProps } from './option';
import { Text } from './text';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, space } from './theme';
import { Touchable } from './touchable';

/** Switches between two to four views of a screen. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text variant="label" color={option.value === value ? 'text' : 'muted'} align="center">
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.mutedTint },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: space.xs,
    borderColor: colors.mutedTint,
  },
  selected: { backgroundColor: colors.raised },
}));
