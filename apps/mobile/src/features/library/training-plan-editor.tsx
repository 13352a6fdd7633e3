import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { Input } from '@runclub/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useQuerySnapshot } from '../../backend/use-query-snapshot';
import { TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { Banner } from '../../ui/banner';
import { Field } from '../../ui/field';
import { MissingItemScreen } from './item-screen';
import { PlanWeeksEditor } from './plan-weeks-editor';

function TrainingPlanForm({
  defaultValues,
}: {
  defaultValues: Input<'saveTrainingPlan'>;
}): ReactNode {
  const navigation = useNavigation();
  const form = useBackendForm('saveTrainingPlan', {
    defaultValues,
    successMessage: 'Plan saved',
    onSuccess: () => navigation.goBack(),
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'weeks' });

  return (
    <FormScreen form={form} submitLabel="Save plan">
      <TextField control={control} name="title" label="Title" />
      <TextField
        control={control}
        name="body"
        label="Description"
        placeholder="Who it’s for, and what it builds to"
        multiline
      />
      {defaultValues.itemId !== undefined && (
        <Banner message="Runners keep their ticks on sessions that you edit or move. Removing a session removes its ticks." />
      )}
      <Field error={fieldState.error?.message}>
        <PlanWeeksEditor weeks={field.value} onChange={field.onChange} />
      </Field>
    </FormScreen>
  );
}

export function NewTrainingPlanScreen(): ReactNode {
  return <TrainingPlanForm defaultValues={{ title: '', body: '', weeks: [{ sessions: [] }] }} />;
}

export function EditTrainingPlanScreen({
  route,
}: StaticScreenProps<{ itemId: string }>): ReactNode {
  const library = useQuerySnapshot(useBackendQuery('listLibrary', {}));
  const plan = library.data?.plans.find(({ id }) => id === route.params.itemId);
  if (!plan) return <MissingItemScreen query={library} />;

  const { id, revision, title, body, weeks } = plan;
  return <TrainingPlanForm defaultValues={{ itemId: id, revision, title, body, weeks }} />;
}
