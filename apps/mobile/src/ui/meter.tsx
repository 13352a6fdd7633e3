import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, space, type Tone, useColors } from './theme';

interface MeterProps {
  label: string;
  value: number;
  max: number;
  tone?: Tone;
}

export function Meter({ label, value, max, tone = 'accent' }: MeterProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const percent = max > 0 ? Math.min(100, Math.round((value / max) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.mutedTint },
  fill: { height: space.sm, borderRadius: radius.pill },
}));
