import { ZONE_LABELS } from '@runclub/domain/paces';
import {
  duplicateWeek,
  findAdjacentPosition,
  moveSession,
  type SessionPosition,
  spliceSessions,
} from '@runclub/domain/plan-editing';
import { formatCount } from '@runclub/domain/text';
import { MAX_PLAN_WEEKS, MAX_WEEK_SESSIONS, type PlanWeek } from '@runclub/domain/training-plan';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { Button, IconButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { useDialog } from '../../ui/dialog';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SessionEditor, type SessionValues } from './session-editor';

const NEW_SESSION: SessionValues = { title: '', notes: '', zone: 'easy', routineId: null };

interface PlanWeeksEditorProps {
  weeks: PlanWeek<SessionValues>[];
  onChange: (weeks: PlanWeek<SessionValues>[]) => void;
}

interface SelectionProps extends PlanWeeksEditorProps {
  /** Opens the sheet at a position, which is past its week's end for a new session. Null closes it. */
  onSelect: (position: SessionPosition | null) => void;
}

function describeSession({ zone, routineId, notes }: SessionValues): string {
  return [zone && ZONE_LABELS[zone], routineId && 'Routine', notes].filter(Boolean).join(' · ');
}

function WeekEditor({
  weeks,
  weekIndex,
  onChange,
  onSelect,
}: SelectionProps & { weekIndex: number }): ReactNode {
  const dialog = useDialog();
  const sessions = weeks[weekIndex]?.sessions ?? [];
  const weekNumber = weekIndex + 1;

  async function removeWeek(): Promise<void> {
    const prompt = {
      title: `Remove week ${weekNumber} and its ${formatCount(sessions.length, 'session')}?`,
      confirmLabel: 'Remove week',
    };
    if (sessions.length > 0 && !(await dialog.confirm(prompt))) return;
    onChange(weeks.filter((_, index) => index !== weekIndex));
  }

  return (
    <Column>
      <Row gap="none">
        <Column fill>
          <Text variant="section" role="heading">
            Week {weekNumber}
          </Text>
        </Column>
        {weeks.length < MAX_PLAN_WEEKS && (
          <IconButton
            icon={Copy}
            label={`Duplicate week ${weekNumber}`}
            color="muted"
            onPress={() => onChange(duplicateWeek(weeks, weekIndex))}
          />
        )}
        <IconButton
          icon={Trash}
          label={`Remove week ${weekNumber}`}
          color="muted"
          onPress={removeWeek}
        />
      </Row>
      <ListCard>
        {sessions.map((session, sessionIndex) => (
          <ListRow
            key={sessionIndex}
            title={session.title}
            subtitle={describeSession(session)}
            onPress={() => onSelect({ weekIndex, sessionIndex })}
          />
        ))}
        {sessions.length < MAX_WEEK_SESSIONS && (
          <ListRow
            icon={Plus}
            title="Add session"
            aria-label={`Add session to week ${weekNumber}`}
            titleColor="accent"
            trailing={null}
            onPress={() => onSelect({ weekIndex, sessionIndex: sessions.length })}
          />
        )}
      </ListCard>
    </Column>
  );
}

function SelectedSessionEditor({
  weeks,
  position,
  onChange,
  onSelect,
}: SelectionProps & { position: SessionPosition }): ReactNode {
  const { weekIndex, sessionIndex } = position;
  const session = weeks[weekIndex]?.sessions[sessionIndex];

  function createMove(direction: -1 | 1): (() => void) | undefined {
    const target = findAdjacentPosition(weeks, position, direction);
    if (!target) return undefined;
    return () => {
      onChange(moveSession(weeks, position, target));
      onSelect(target);
    };
  }

  function removeSession(): void {
    onChange(spliceSessions(weeks, position, 1));
    onSelect(null);
  }

  return (
    <SessionEditor
      row={session ?? NEW_SESSION}
      onSave={(values) => onChange(spliceSessions(weeks, position, session ? 1 : 0, values))}
      sheet={{
        title: `Week ${weekIndex + 1}, session ${sessionIndex + 1}`,
        onClose: () => onSelect(null),
        actions: session && {
          onMoveUp: createMove(-1),
          onMoveDown: createMove(1),
          onRemove: removeSession,
        },
      }}
    />
  );
}

export function PlanWeeksEditor({ weeks, onChange }: PlanWeeksEditorProps): ReactNode {
  const [position, setPosition] = useState<SessionPosition | null>(null);
  const selection = { weeks, onChange, onSelect: setPosition };
  return (
    <Column gap="lg">
      {weeks.map((_, weekIndex) => (
        <WeekEditor key={weekIndex} {...selection} weekIndex={weekIndex} />
      ))}
      <Button
        label="Add week"
        icon={Plus}
        disabledReason={
          weeks.length < MAX_PLAN_WEEKS ? undefined : `A plan has at most ${MAX_PLAN_WEEKS} weeks`
        }
        onPress={() => onChange([...weeks, { sessions: [] }])}
      />
      {position && <SelectedSessionEditor {...selection} position={position} />}
    </Column>
  );
}
