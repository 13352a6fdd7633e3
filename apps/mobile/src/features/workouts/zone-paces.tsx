import { useNavigation } from '@react-navigation/native';
import type { Athlete } from '@runclub/contract/features/accounts';
import { formatRaceTime, getFiveKEquivalent, ZONE_LABELS, ZONES } from '@runclub/domain/paces';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { PaceText } from './pace-text';
import { RaceTimePrompt } from './race-time-prompt';
import { ZoneDot } from './zone-dot';

export function ZonePaces({ athlete }: { athlete: Athlete }): ReactNode {
  const navigation = useNavigation();
  if (!athlete.raceTime) return <RaceTimePrompt athlete={athlete} />;
  const fiveKSec = getFiveKEquivalent(athlete.raceTime);

  return (
    <ListCard>
      <ListRow
        title={athlete.kind === 'self' ? 'Your paces' : `${athlete.name}’s paces`}
        subtitle={formatRaceTime(athlete.raceTime)}
        trailing={
          <Text variant="label" color="accent">
            Change
          </Text>
        }
        onPress={() => navigation.navigate('RaceTime', { athleteId: athlete.id })}
      />
      <Row wrap gap="none" style={styles.grid}>
        {ZONES.map((zone) => (
          <Column key={zone} accessible style={[styles.cell, zone === 'easy' && styles.rangeCell]}>
            <Row gap="xs">
              <ZoneDot zone={zone} />
              <Text variant="badge" color="muted">
                {ZONE_LABELS[zone]}
              </Text>
            </Row>
            <PaceText fiveKSec={fiveKSec} zone={zone} variant="row" />
          </Column>
        ))}
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  grid: { paddingLeft: space.lg, paddingBottom: space.lg },
  cell: { minWidth: '33%', paddingRight: space.xs, paddingTop: space.md },
  rangeCell: { minWidth: '66%' },
});
