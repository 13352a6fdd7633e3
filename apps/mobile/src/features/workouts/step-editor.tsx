import { workoutStepSchema } from '@runclub/contract/features/workouts';
import { choice } from '@runclub/contract/fields';
import { ZONE_EFFORTS, ZONE_LABELS } from '@runclub/domain/paces';
import {
  convertStepLength,
  getStepLength,
  LENGTH_UNITS,
  MAX_STEP_DISTANCE_M,
  MAX_STEP_DURATION_SEC,
  STEP_TYPE_LABELS,
  type StepLength,
  type StepType,
  type WorkoutStep,
} from '@runclub/domain/workout';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { number, object } from 'yup';
import { ChoiceField, TextField } from '../../forms/fields';
import { type RowEditorProps, RowSheet, useRowForm } from '../../forms/row-sheet';
import { Chips } from '../../ui/chips';
import { Column, Row } from '../../ui/layout';
import { listOptions } from '../../ui/option';

type StepValues = Pick<WorkoutStep, 'type' | 'reps' | 'zone'> & StepLength;

const TYPICAL_STEPS: Record<StepType, WorkoutStep> = {
  warmup: { type: 'warmup', reps: 1, distanceM: null, durationSec: 600, zone: 'easy' },
  run: { type: 'run', reps: 6, distanceM: 400, durationSec: null, zone: 'interval' },
  rest: { type: 'rest', reps: 1, distanceM: null, durationSec: 90, zone: 'easy' },
  cooldown: { type: 'cooldown', reps: 1, distanceM: null, durationSec: 600, zone: 'easy' },
};

export function suggestNextStep(steps: WorkoutStep[]): WorkoutStep {
  const last = steps.at(-1);
  if (!last) return TYPICAL_STEPS.warmup;
  if (last.type === 'warmup' || last.type === 'cooldown') return TYPICAL_STEPS.run;
  return last.reps > 1 ? TYPICAL_STEPS.rest : TYPICAL_STEPS.cooldown;
}

const TYPE_OPTIONS = listOptions(STEP_TYPE_LABELS);
const ZONE_OPTIONS = listOptions(ZONE_LABELS);
const UNIT_OPTIONS = LENGTH_UNITS.map((unit) => ({ value: unit, label: unit }));

const LENGTH_MESSAGE = `Enter a length of up to ${MAX_STEP_DISTANCE_M / 1000} km or ${MAX_STEP_DURATION_SEC / 3600} hours`;

const { distanceM, durationSec, ...sharedFields } = workoutStepSchema.fields;
const lengthSchema = object({ distanceM, durationSec });

const stepValuesSchema = object({
  ...sharedFields,
  unit: choice(LENGTH_UNITS),
  amount: number()
    // In many regions, a phone's decimal pad has a comma and no point.
    .transform((_, typed: unknown) => Number(String(typed).replace(',', '.')))
    .typeError(LENGTH_MESSAGE)
    .test('length', LENGTH_MESSAGE, (_, { parent }) =>
      lengthSchema.isValidSync(convertStepLength(parent as StepLength)),
    ),
});

function getStepValues(step: WorkoutStep): StepValues {
  return { type: step.type, reps: step.reps, zone: step.zone, ...getStepLength(step) };
}

export function StepEditor({ row, onSave, sheet }: RowEditorProps<WorkoutStep>): ReactNode {
  const form = useRowForm(stepValuesSchema, getStepValues(row));
  const { control } = form;
  const [type, zone] = useWatch({ control, name: ['type', 'zone'] });

  /** Suggests the new type's typical step, but keeps a length that the coach has chosen. */
  function changeType(newType: StepType): void {
    if (newType === type) return;
    const { amount, unit } = form.getValues();
    const typicalLength = getStepLength(TYPICAL_STEPS[type]);
    const hasOwnLength = amount !== typicalLength.amount || unit !== typicalLength.unit;
    form.reset(
      { ...getStepValues(TYPICAL_STEPS[newType]), ...(hasOwnLength && { amount, unit, reps: 1 }) },
      { keepDefaultValues: true },
    );
  }

  function saveStep({ amount, unit, ...fields }: StepValues): void {
    onSave({ ...fields, ...convertStepLength({ amount, unit }) });
  }

  return (
    <RowSheet {...sheet} form={form} onSave={saveStep}>
      <Chips label="Type" options={TYPE_OPTIONS} value={type} onChange={changeType} />
      <Row gap="md" align="flex-start">
        {type !== 'rest' && (
          <Column fill>
            <TextField
              control={control}
              name="reps"
              label="Reps"
              inputMode="numeric"
              selectTextOnFocus
            />
          </Column>
        )}
        <Column fill>
          <TextField
            control={control}
            name="amount"
            label="Distance or time"
            inputMode="decimal"
            selectTextOnFocus
          />
        </Column>
      </Row>
      <ChoiceField control={control} name="unit" label="Unit" options={UNIT_OPTIONS} />
      {type !== 'rest' && (
        <ChoiceField
          control={control}
          name="zone"
          label="Pace zone"
          hint={ZONE_EFFORTS[zone]}
          options={ZONE_OPTIONS}
        />
      )}
    </RowSheet>
  );
}
