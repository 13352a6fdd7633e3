import type { ReactNode } from 'react';
import { Row } from './layout';
import type { SelectProps } from './option';
import { Text } from './text';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, space } from './theme';
import { Touchable } from './touchable';

interface ChipsProps<Value> extends SelectProps<Value> {
  /** Narrows the padding and stretches the chips across the row. */
  fill?: boolean;
}

/** Selects a value. The options wrap, so any number of them fits. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  fill,
}: ChipsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, fill && styles.fill, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'page' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.mutedTint,
  },
  fill: { flexGrow: 1, paddingHorizontal: space.sm },
  selected: { backgroundColor: colors.text },
}));
