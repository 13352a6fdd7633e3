import type { ReactNode } from 'react';
import type { DateTimeInputProps } from '../../src/device/device';
import {
  FONT_FAMILY,
  MIN_TOUCH_SIZE,
  radius,
  space,
  textVariants,
  useColors,
} from '../../src/ui/theme';

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: MIN_TOUCH_SIZE,
        padding: `0 ${space.md}px`,
        border: 0,
        borderRadius: radius.control,
        background: 'transparent',
        color: colors.text,
        fontFamily: FONT_FAMILY,
        fontSize: textVariants.body.fontSize,
      }}
    />
  );
}
