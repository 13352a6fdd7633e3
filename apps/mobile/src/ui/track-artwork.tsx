import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from './theme';

const CENTER = 200;
const LANE_LINE_RADII = [64, 88, 112, 136, 160, 184];
const RUNNERS = [
  { radius: 76, degrees: 24 },
  { radius: 124, degrees: 52 },
  { radius: 172, degrees: 36 },
];

/** The bend of a running track, drawn in the top right corner of the parent. */
export function TrackArtwork({ size }: { size: number }): ReactNode {
  const { accent } = useColors();
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={size} height={size} viewBox={`0 0 ${CENTER} ${CENTER}`}>
        {LANE_LINE_RADII.map((radius, index) => (
          <Path
            key={radius}
            d={`M${CENTER - radius} 0A${radius} ${radius} 0 0 0 ${CENTER} ${radius}`}
            fill="none"
            stroke={accent}
            strokeWidth={1.5}
            strokeOpacity={0.6 - index * 0.09}
          />
        ))}
        {RUNNERS.map(({ radius, degrees }) => (
          <Circle
            key={radius}
            cx={CENTER - radius * Math.cos((degrees * Math.PI) / 180)}
            cy={radius * Math.sin((degrees * Math.PI) / 180)}
            r={6}
            fill={accent}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
