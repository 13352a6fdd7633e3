import type { ReactNode } from 'react';
import { Platform, Switch } from 'react-native';
import { ListRow, type ListRowProps } from './list-row';
import { useColors } from './theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** The subtitle should say why. */
  disabled?: boolean;
}

const THUMB_COLOR = '#FFFFFF';

/** react-native-web has a separate prop for the thumb's color while on, and a small default size. */
const webSwitchProps =
  Platform.OS === 'web' ? { activeThumbColor: THUMB_COLOR, style: { height: 26 } } : {};

export function SwitchRow({ isOn, onChange, disabled, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const control = (
    <Switch
      {...webSwitchProps}
      aria-label={rowProps.title}
      value={isOn}
      onValueChange={onChange}
      disabled={disabled}
      thumbColor={THUMB_COLOR}
      trackColor={{ false: colors.outline, true: colors.accent }}
    />
  );
  return <ListRow {...rowProps} trailing={control} />;
}
