import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, useColors } from './theme';

/** Import each one as `lucide-react-native/icons/<name>`, so that only used icons are bundled. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({
  source: Source,
  color = 'muted',
  size = 20,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size} />
    </View>
  );
});
