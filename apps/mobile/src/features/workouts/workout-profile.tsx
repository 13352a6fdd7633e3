import type { Zone } from '@runclub/domain/paces';
import { expandSteps, type WorkoutStep } from '@runclub/domain/workout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../ui/theme';
import { useZoneColors } from './zone-colors';

const ZONE_HEIGHTS: Record<Zone, number> = {
  easy: 20,
  tempo: 34,
  threshold: 41,
  interval: 49,
  rep: 56,
};
const REST_HEIGHT = 8;

/** With more bars than this, the gaps alone would fill a phone's width. */
const MAX_SPACED_BARS = 60;

/** One bar for each rep and rest: width shows duration, height and color show the zone. */
export function WorkoutProfile({
  steps,
  fiveKSec,
}: {
  steps: WorkoutStep[];
  fiveKSec: number;
}): ReactNode {
  const colors = useColors();
  const zoneColors = useZoneColors();
  const segments = expandSteps(steps, fiveKSec);

  return (
    <View
      role="img"
      aria-label="Workout profile"
      style={[styles.profile, segments.length <= MAX_SPACED_BARS && styles.spaced]}
    >
      {segments.map(({ type, zone, durationSec }, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { flexGrow: durationSec },
            type === 'rest'
              ? { height: REST_HEIGHT, backgroundColor: colors.divider }
              : { height: ZONE_HEIGHTS[zone], backgroundColor: zoneColors[zone] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'flex-end' },
  spaced: { gap: 2 },
  bar: { flexBasis: 0, borderRadius: 3 },
});
