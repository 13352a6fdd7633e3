import type { Input } from '@runclub/contract';
import type { PlannedPractice } from '@runclub/contract/features/workouts';
import { addDays, type CalendarDate, countDaysBetween } from '@runclub/domain/calendar';
import { PROGRAM_LABELS } from '@runclub/domain/practice';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useBackendQuery } from '../../backend/use-backend-query';
import { ListCard } from '../../ui/card';
import { Chips } from '../../ui/chips';
import { Field } from '../../ui/field';
import { ListRow } from '../../ui/list-row';
import { listOptions, type Option } from '../../ui/option';
import { QueryStatus } from '../../ui/query-status';
import { Section } from '../../ui/section';
import { SelectionMark } from '../../ui/selection-mark';
import { WeekSwitcher } from './week-switcher';
import { formatPracticeStart } from './workout-text';

const EVERYONE = 'everyone';
const AUDIENCE_OPTIONS = listOptions({ [EVERYONE]: 'Everyone', ...PROGRAM_LABELS });

const ANY_DAY = 'anyDay';
const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function listDayOptions(weekStart: CalendarDate): Option<string>[] {
  const days = WEEKDAY_LABELS.map((label, dayIndex) => ({
    value: addDays(weekStart, dayIndex),
    label,
  }));
  return [{ value: ANY_DAY, label: 'Any day' }, ...days];
}

interface WorkoutAssignmentProps {
  control: Control<Input<'saveWorkout'>>;
  /** Undefined for a new workout. */
  workoutId: string | undefined;
}

/** The fields that give a workout its week, day, practices and audience. */
export function WorkoutAssignment({ control, workoutId }: WorkoutAssignmentProps): ReactNode {
  const weekStart = useController({ control, name: 'weekStart' }).field;
  const date = useController({ control, name: 'date' }).field;
  const practiceIds = useController({ control, name: 'practiceIds' }).field;
  const program = useController({ control, name: 'program' }).field;
  const query = useBackendQuery('getWeekPlan', { weekStart: weekStart.value });

  function changeWeek(newWeekStart: CalendarDate): void {
    const dayCount = countDaysBetween(weekStart.value, newWeekStart);
    weekStart.onChange(newWeekStart);
    date.onChange(date.value && addDays(date.value, dayCount));
    practiceIds.onChange([]);
  }

  function togglePractice(practice: PlannedPractice): void {
    if (practiceIds.value.includes(practice.id)) {
      practiceIds.onChange(practiceIds.value.filter((id) => id !== practice.id));
      return;
    }
    practiceIds.onChange([...practiceIds.value, practice.id]);
    if (practiceIds.value.length === 0) date.onChange(practice.date);
  }

  function renderPractice(practice: PlannedPractice): ReactNode {
    const isSelected = practiceIds.value.includes(practice.id);
    const hasOtherWorkout = practice.workoutId !== null && practice.workoutId !== workoutId;
    const conflict = isSelected ? 'Replaces its current workout' : 'Has another workout';
    return (
      <ListRow
        key={practice.id}
        role="checkbox"
        aria-checked={isSelected}
        title={practice.title}
        subtitle={formatPracticeStart(practice) + (hasOtherWorkout ? `\n${conflict}` : '')}
        trailing={<SelectionMark isSelected={isSelected} />}
        onPress={() => togglePractice(practice)}
      />
    );
  }

  return (
    <>
      <Section title="When">
        <WeekSwitcher weekStart={weekStart.value} onChange={changeWeek} />
        <Chips
          fill
          label="Day"
          options={listDayOptions(weekStart.value)}
          value={date.value ?? ANY_DAY}
          onChange={(value) => date.onChange(value === ANY_DAY ? null : value)}
        />
      </Section>
      <Section title="Practices">
        <QueryStatus query={query} />
        <ListCard>{query.data?.practices.map(renderPractice)}</ListCard>
      </Section>
      {practiceIds.value.length === 0 && (
        <Field label="Show to" hint="With no practice, the workout is in their week.">
          <Chips
            label="Show to"
            options={AUDIENCE_OPTIONS}
            value={program.value ?? EVERYONE}
            onChange={(value) => program.onChange(value === EVERYONE ? null : value)}
          />
        </Field>
      )}
    </>
  );
}
