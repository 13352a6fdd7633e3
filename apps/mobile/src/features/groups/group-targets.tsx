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

function Figure({
  label,
  value,
  note,
}: {
  label: string;
  value: string;
  note?: string;
}): ReactNode {
  return (
    <Column accessible style={styles.figure}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="hero" tabular>
        {value}
      </Text>
      {note ? (
        <Text variant="detail" color="muted">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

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
    <Figure label={label} value={target} note={spread === target ? undefined : `Range ${spread}`} />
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
    return (
      <Text variant="label" color="muted">
        {formatStep(step) + (lapTime ? ` · ${lapTime} a lap` : '')}
      </Text>
    );
  }

  const lapLabel =
    distanceM === LAP_DISTANCE_M ? 'Per rep (one lap)' : `Per ${LAP_DISTANCE_M} m lap`;
  return (
    <Column gap="sm">
      <Text variant="section" color="accent">
        {formatStep(step)} · {ZONE_LABELS[zone]}
      </Text>
      {!pace && <Text variant="section">{ZONE_EFFORTS[zone]}</Text>}
      <Row align="flex-start" wrap>
        {pace && distanceM !== null && distanceM !== LAP_DISTANCE_M && (
          <TargetTime
            label={reps > 1 ? 'Per rep' : 'In all'}
            pace={pace}
            zone={zone}
            distanceM={distanceM}
          />
        )}
        {pace && <TargetTime label={lapLabel} pace={pace} zone={zone} distanceM={LAP_DISTANCE_M} />}
        {rest && <Figure label="Rest" value={formatStepLength(rest)} />}
      </Row>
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

const styles = StyleSheet.create({ figure: { minWidth: '45%', maxWidth: '100%' } });
