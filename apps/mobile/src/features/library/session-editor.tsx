import { planSessionSchema } from '@runclub/contract/features/library';
import { type Zone, ZONE_LABELS } from '@runclub/domain/paces';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { InferType } from 'yup';
import { useBackendQuery } from '../../backend/use-backend-query';
import { ChoiceField, TextField } from '../../forms/fields';
import { type RowEditorProps, RowSheet, useRowForm } from '../../forms/row-sheet';
import { Chips } from '../../ui/chips';
import { Field } from '../../ui/field';
import { listOptions } from '../../ui/option';

export type SessionValues = InferType<typeof planSessionSchema>;

const KIND_LABELS = { run: 'Run', routine: 'Routine', other: 'Other' };
type SessionKind = keyof typeof KIND_LABELS;

const MARK_DIRTY = { shouldDirty: true };

function getSessionKind(zone: Zone | null, routineId: string | null): SessionKind {
  if (routineId) return 'routine';
  return zone ? 'run' : 'other';
}

export function SessionEditor({ row, onSave, sheet }: RowEditorProps<SessionValues>): ReactNode {
  const form = useRowForm(planSessionSchema, row);
  const { control, getValues, setValue } = form;
  const [zone, routineId] = useWatch({ control, name: ['zone', 'routineId'] });
  const library = useBackendQuery('listLibrary', {}).data;

  const kind = getSessionKind(zone, routineId);
  const routineOptions = (library?.routines ?? [])
    .filter(({ id, isArchived }) => !isArchived || id === row.routineId)
    .map(({ id, title }) => ({ value: id, label: title }));
  const kindOptions = listOptions(KIND_LABELS).filter(
    ({ value }) => value !== 'routine' || routineOptions.length > 0,
  );

  function findRoutineTitle(id: string | null): string {
    return routineOptions.find(({ value }) => value === id)?.label ?? '';
  }

  /** The title follows the routine's, unless the coach has typed their own. */
  function selectRoutine(newRoutineId: string | null): void {
    if (getValues('title') === findRoutineTitle(routineId)) {
      setValue('title', findRoutineTitle(newRoutineId), MARK_DIRTY);
    }
    setValue('routineId', newRoutineId, MARK_DIRTY);
  }

  function selectKind(newKind: SessionKind): void {
    if (newKind === kind) return;
    setValue('zone', newKind === 'run' ? 'easy' : null, MARK_DIRTY);
    selectRoutine(newKind === 'routine' ? (routineOptions[0]?.value ?? null) : null);
  }

  return (
    <RowSheet {...sheet} form={form} onSave={onSave}>
      <Chips label="Kind" options={kindOptions} value={kind} onChange={selectKind} />
      <TextField
        control={control}
        name="title"
        label="Session title"
        placeholder="Easy run, 30 min"
      />
      {kind === 'run' && (
        <ChoiceField
          control={control}
          name="zone"
          label="Pace zone"
          hint="Each runner sees their own pace."
          options={listOptions(ZONE_LABELS)}
        />
      )}
      {kind === 'routine' && (
        <Field label="Routine">
          <Chips
            label="Routine"
            options={routineOptions}
            value={routineId}
            onChange={selectRoutine}
          />
        </Field>
      )}
      <TextField control={control} name="notes" label="Notes" placeholder="Optional" />
    </RowSheet>
  );
}
