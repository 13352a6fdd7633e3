import type { RosterEntry } from '@runclub/contract/features/attendance';
import { formatDuration } from '@runclub/domain/duration';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { ListCardSlice } from '../../ui/card';
import { useDialog } from '../../ui/dialog';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { PENDING_LABEL, useQueueChange } from '../attendance/use-roster';
import { describeGroup, type RosterGroup } from './group-list';

interface GroupHeadingProps {
  practiceId: string;
  group: RosterGroup;
  onRename: () => void;
}

export function GroupHeading({ practiceId, group, onRename }: GroupHeadingProps): ReactNode {
  const dialog = useDialog();
  const queueChange = useQueueChange(practiceId);
  const { id, name } = group;

  async function confirmRemoval(groupId: string): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Remove ${name}?`,
      message: 'Its runners stay on the roster, without a group.',
      confirmLabel: 'Remove group',
    });
    if (isConfirmed) queueChange('removeGroup', { groupId });
  }

  return (
    <Row gap="none" style={styles.heading}>
      <Column fill>
        <Text variant="section" role="heading">
          {name}
        </Text>
        <Text variant="detail" color="muted">
          {describeGroup(group)}
        </Text>
      </Column>
      {id !== null && (
        <>
          <IconButton icon={Pencil} color="muted" label={`Rename ${name}`} onPress={onRename} />
          <IconButton
            icon={Trash}
            color="muted"
            label={`Remove ${name}`}
            onPress={() => confirmRemoval(id)}
          />
        </>
      )}
    </Row>
  );
}

interface GroupAthleteRowProps {
  group: RosterGroup;
  entry: RosterEntry;
  isPending: boolean;
  handle: ReactNode;
  /** Undefined while there is no group to move to. */
  onMove: (() => void) | undefined;
}

export function GroupAthleteRow({
  group,
  entry,
  isPending,
  handle,
  onMove,
}: GroupAthleteRowProps): ReactNode {
  const raceTime =
    entry.fiveKSec === null ? 'No race time' : `5K ${formatDuration(entry.fiveKSec)}`;
  return (
    <ListCardSlice isFirst={entry === group.entries[0]} isLast={entry === group.entries.at(-1)}>
      <Row gap="none">
        <Column fill>
          <ListRow
            title={entry.name}
            subtitle={isPending ? PENDING_LABEL : raceTime}
            trailing={entry.status === 'attended' ? <Badge label="Here" tone="success" /> : null}
            onPress={onMove}
          />
        </Column>
        {onMove && handle}
      </Row>
    </ListCardSlice>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.lg, paddingBottom: space.sm } });
