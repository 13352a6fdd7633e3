import {
  getGroupPace,
  getTargetSpread,
  type GroupPace,
  LAP_DISTANCE_M,
} from '@runclub/domain/pace-groups';
import {
  formatTimeRange,
  getTargetTime,
  type Zone,
  ZONE_EFFORTS,
  ZONE_LABELS,
} from '@runclub/domain/paces';
import { formatStep, formatStepLength, type WorkoutBlock } from '@runclub/domain/workout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { describeGroup, type RosterGroup } from './group-list';

interface TargetTimeProps {
  label: string;
  pace: GroupPace;
  zone: Zone;
  distanceM: number;
}

/** The median athlete's target, which the coach calls out, above the spread of the whole group. */
function TargetTime({ label, pace, zone, distanceM }: TargetTimeProps): ReactNode {
  const target = formatTimeRange(getTargetTime(pace.medianSec, zone, distanceM));
  const spread = formatTimeRange(getTargetSpread(pace, zone, distanceM));
  return (
    <Column accessible style={styles.target}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="hero" tabular>
        {target}
      </Text>
      {spread !== target && (
        <Text variant="detail" color="muted">
          Range {spread}
        </Text>
      )}
    </Column>
  );
}

function BlockTargets({
  block: { step, rest },
  pace,
}: {
  block: WorkoutBlock;
  pace: GroupPace | null;
}): ReactNode {
  const { type, zone, reps, distanceM } = step;
  if (type !== 'run') {
    const lapTime =
      type !== 'rest' &&
      pace &&
      formatTimeRange(getTargetTime(pace.medianSec, zone, LAP_DISTANCE_M));
    return <Text color="muted">{formatStep(step) + (lapTime ? ` · ${lapTime} a lap` : '')}</Text>;
  }
  return (
    <Column gap="sm">
      <Text variant="section" color="accent">
        {formatStep(step)} · {ZONE_LABELS[zone]}
      </Text>
      {pace ? (
        <Row align="flex-start" gap="lg" wrap>
          {distanceM !== null && (
            <TargetTime
              label={reps > 1 ? 'Per rep' : 'In all'}
              pace={pace}
              zone={zone}
              distanceM={distanceM}
            />
          )}
          <TargetTime
            label={`Per ${LAP_DISTANCE_M} m lap`}
            pace={pace}
            zone={zone}
            distanceM={LAP_DISTANCE_M}
          />
        </Row>
      ) : (
        <Text variant="title">{ZONE_EFFORTS[zone]}</Text>
      )}
      {rest && <Text variant="section">{formatStepLength(rest)} rest</Text>}
    </Column>
  );
}

export function GroupTargets({
  group,
  blocks,
}: {
  group: RosterGroup;
  blocks: WorkoutBlock[];
}): ReactNode {
  const pace = getGroupPace(group.entries);
  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between" align="baseline" wrap>
          <Text variant="title" role="heading">
            {group.name}
          </Text>
          <Text variant="detail" color="muted">
            {describeGroup(group)}
          </Text>
        </Row>
        <Text variant="detail">{group.entries.map(({ name }) => name).join(', ')}</Text>
      </Column>
      <Divider />
      {blocks.map((block, index) => (
        <BlockTargets key={index} block={block} pace={pace} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ target: { minWidth: '45%', maxWidth: '100%' } });
