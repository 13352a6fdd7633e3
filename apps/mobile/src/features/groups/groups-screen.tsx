import type { StaticScreenProps } from '@react-navigation/native';
import type { Roster, RosterEntry } from '@runclub/contract/features/attendance';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/button';
import { DragList, type DragRow } from '../../ui/drag-list';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { QueryStatus } from '../../ui/query-status';
import { Screen, ScreenFrame } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RefusedChanges } from '../attendance/refused-changes';
import { type LiveRoster, useQueueChange, useRoster } from '../attendance/use-roster';
import {
  findDropGroup,
  type GroupRow,
  listGroupRows,
  listRosterGroups,
  type RosterGroup,
} from './group-list';
import { GroupAthleteRow, GroupHeading } from './group-rows';
import { GroupNameSheet, MoveSheet } from './group-sheets';
import { useGroupSuggestion } from './use-group-suggestion';

type OpenSheet = { kind: 'name'; group?: RosterGroup } | { kind: 'move'; entry: RosterEntry };

function getRowKey({ group, entry }: GroupRow): string {
  return entry?.athleteId ?? `heading-${group.id}`;
}

function GroupEditor({ query, roster, isPending }: LiveRoster & { roster: Roster }): ReactNode {
  const practiceId = roster.practice.id;
  const queueChange = useQueueChange(practiceId);
  const suggestGroups = useGroupSuggestion(roster);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const hasAthletes = roster.entries.length > 0;
  const hasGroups = roster.groups.length > 0;
  const groups = listRosterGroups(roster);
  const rows = listGroupRows(groups);
  const sheetProps = { practiceId, onClose: () => setSheet(null) };

  function dropAthlete(fromIndex: number, toIndex: number): void {
    const row = rows[fromIndex];
    const target = findDropGroup(rows, fromIndex, toIndex);
    if (!row?.entry || !target || target === row.group) return;
    queueChange('moveToGroup', { athleteId: row.entry.athleteId, groupId: target.id });
  }

  function renderRow({ item: { group, entry }, handle }: DragRow<GroupRow>): ReactNode {
    return entry ? (
      <GroupAthleteRow
        group={group}
        entry={entry}
        isPending={isPending(entry.athleteId)}
        handle={handle}
        onMove={hasGroups ? () => setSheet({ kind: 'move', entry }) : undefined}
      />
    ) : (
      <GroupHeading
        practiceId={practiceId}
        group={group}
        onRename={() => setSheet({ kind: 'name', group })}
      />
    );
  }

  const header = (
    <Column gap="md">
      <RefusedChanges />
      {rows.length === 0 ? (
        <EmptyState icon={UsersRound} message="Nobody is on the roster yet." />
      ) : (
        <Text variant="detail" color="muted">
          {hasGroups
            ? 'Drag a runner to another group, or tap to move.'
            : 'Suggested groups put runners within 90 seconds of each other over 5K.'}
        </Text>
      )}
    </Column>
  );
  // Above the list, the offline banner would shift the rows during a drag.
  const footer = (
    <>
      <QueryStatus query={query} />
      <Row>
        <Column fill={!hasAthletes}>
          <Button label="Add group" onPress={() => setSheet({ kind: 'name' })} />
        </Column>
        {hasAthletes && (
          <Column fill>
            <Button
              label="Suggest groups"
              variant={hasGroups ? 'secondary' : 'primary'}
              onPress={suggestGroups}
            />
          </Column>
        )}
      </Row>
    </>
  );

  return (
    <ScreenFrame footer={footer}>
      <DragList
        items={rows}
        getKey={getRowKey}
        renderRow={renderRow}
        onMove={dropAthlete}
        header={header}
      />
      {sheet?.kind === 'name' && <GroupNameSheet {...sheetProps} group={sheet.group} />}
      {sheet?.kind === 'move' && <MoveSheet {...sheetProps} entry={sheet.entry} groups={groups} />}
    </ScreenFrame>
  );
}

export function GroupsScreen({ route }: StaticScreenProps<{ practiceId: string }>): ReactNode {
  const { query, roster, isPending } = useRoster(route.params.practiceId);
  return roster ? (
    <GroupEditor query={query} roster={roster} isPending={isPending} />
  ) : (
    <Screen query={query} />
  );
}
