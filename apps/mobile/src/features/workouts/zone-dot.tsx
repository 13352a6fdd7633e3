import type { Zone } from '@runclub/domain/paces';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../../ui/theme';
import { useZoneColors } from './zone-colors';

/** A null `zone` is a rest. */
export function ZoneDot({ zone }: { zone: Zone | null }): ReactNode {
  const colors = useColors();
  const zoneColors = useZoneColors();
  return (
    <View style={[styles.dot, { backgroundColor: zone ? zoneColors[zone] : colors.outline }]} />
  );
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: radius.pill } });
