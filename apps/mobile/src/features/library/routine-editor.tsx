import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { Input } from '@runclub/contract';
import {
  type Exercise,
  formatSets,
  MAX_EXERCISE_COUNT,
  type RoutineCategory,
} from '@runclub/domain/library';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useQuerySnapshot } from '../../backend/use-query-snapshot';
import { ChoiceField, TextField } from '../../forms/fields';
import { SubmitButton } from '../../forms/form-screen';
import { SortableList } from '../../forms/sortable-list';
import { useBackendForm } from '../../forms/use-backend-form';
import type { ListRowProps } from '../../ui/list-row';
import { ScreenFrame } from '../../ui/screen';
import { CATEGORY_OPTIONS } from './category-tabs';
import { ExerciseEditor } from './exercise-editor';
import { MissingItemScreen } from './item-screen';

const ROUTINE_CATEGORY_OPTIONS = CATEGORY_OPTIONS.filter(({ value }) => value !== 'plan');

const NEW_EXERCISE: Exercise = {
  name: '',
  sets: 3,
  reps: 10,
  repUnit: 'reps',
  isPerSide: false,
  notes: '',
  videoId: null,
};

function describeExercise(exercise: Exercise): ListRowProps {
  return {
    title: exercise.name,
    subtitle: formatSets(exercise) + (exercise.videoId ? ' · Video' : ''),
  };
}

function RoutineForm({ defaultValues }: { defaultValues: Input<'saveRoutine'> }): ReactNode {
  const navigation = useNavigation();
  const form = useBackendForm('saveRoutine', {
    defaultValues,
    successMessage: 'Routine saved',
    onSuccess: () => navigation.goBack(),
  });
  const { control, formState } = form;
  const exerciseArray = useFieldArray({ control, name: 'exercises' });

  return (
    <ScreenFrame footer={<SubmitButton form={form} label="Save routine" />}>
      <SortableList<Exercise>
        title="Exercises"
        noun="exercise"
        fieldArray={exerciseArray}
        error={formState.errors.exercises}
        maxRowCount={MAX_EXERCISE_COUNT}
        newRow={NEW_EXERCISE}
        describeRow={describeExercise}
        Editor={ExerciseEditor}
        header={
          <>
            <TextField control={control} name="title" label="Title" />
            <ChoiceField
              control={control}
              name="category"
              label="Category"
              options={ROUTINE_CATEGORY_OPTIONS}
            />
            <TextField
              control={control}
              name="body"
              label="Description"
              placeholder="Who it’s for, and when to do it"
              multiline
            />
          </>
        }
      />
    </ScreenFrame>
  );
}

export function NewRoutineScreen({
  route,
}: StaticScreenProps<{ category?: RoutineCategory } | undefined>): ReactNode {
  const category = route.params?.category === 'mobility' ? 'mobility' : 'strength';
  return <RoutineForm defaultValues={{ category, title: '', body: '', exercises: [] }} />;
}

export function EditRoutineScreen({ route }: StaticScreenProps<{ itemId: string }>): ReactNode {
  const { itemId } = route.params;
  const library = useQuerySnapshot(useBackendQuery('listLibrary', {}));
  const routine = library.data?.routines.find(({ id }) => id === itemId);
  if (!routine) return <MissingItemScreen query={library} />;

  const { revision, category, title, body, exercises } = routine;
  return <RoutineForm defaultValues={{ itemId, revision, category, title, body, exercises }} />;
}
