import { useNavigation } from '@react-navigation/native';
import type { Input } from '@runclub/contract';
import { ZONE_EFFORTS, ZONE_LABELS } from '@runclub/domain/paces';
import { formatStep, groupSteps, MAX_STEP_COUNT, type WorkoutStep } from '@runclub/domain/workout';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { TextField } from '../../forms/fields';
import { SubmitButton } from '../../forms/form-screen';
import { SortableList } from '../../forms/sortable-list';
import { useBackendForm } from '../../forms/use-backend-form';
import type { ListRowProps } from '../../ui/list-row';
import { ScreenFrame } from '../../ui/screen';
import { StepEditor, suggestNextStep } from './step-editor';
import { WorkoutAssignment } from './workout-assignment';
import { WorkoutPreview } from './workout-preview';
import { ZoneDot } from './zone-dot';

function describeStep(step: WorkoutStep, steps: WorkoutStep[]): ListRowProps {
  const title = formatStep(step);
  if (step.type === 'rest') {
    const isBetweenReps = groupSteps(steps).some(({ rest }) => rest === step);
    return {
      title,
      subtitle: isBetweenReps ? 'Between the reps above' : undefined,
      leading: <ZoneDot zone={null} />,
    };
  }
  return {
    title,
    subtitle: `${ZONE_LABELS[step.zone]} · ${ZONE_EFFORTS[step.zone]}`,
    leading: <ZoneDot zone={step.zone} />,
  };
}

export function WorkoutForm({ defaultValues }: { defaultValues: Input<'saveWorkout'> }): ReactNode {
  const navigation = useNavigation();
  const form = useBackendForm('saveWorkout', {
    defaultValues,
    successMessage: 'Workout saved',
    onSuccess: () => navigation.goBack(),
  });
  const { control } = form;
  const stepArray = useFieldArray({ control, name: 'steps' });
  const steps = stepArray.fields;

  return (
    <ScreenFrame footer={<SubmitButton form={form} label="Save workout" />}>
      <SortableList<WorkoutStep>
        title="Steps"
        noun="step"
        fieldArray={stepArray}
        error={form.formState.errors.steps}
        maxRowCount={MAX_STEP_COUNT}
        newRow={suggestNextStep(steps)}
        describeRow={(step) => describeStep(step, steps)}
        Editor={StepEditor}
        header={
          <TextField control={control} name="title" label="Title" placeholder="400 m repeats" />
        }
        footer={
          <>
            {steps.length > 0 && <WorkoutPreview steps={steps} />}
            <WorkoutAssignment control={control} workoutId={defaultValues.workoutId} />
          </>
        }
      />
    </ScreenFrame>
  );
}
