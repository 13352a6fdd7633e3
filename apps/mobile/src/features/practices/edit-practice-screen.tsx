import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { PracticeDetail, SeriesScope } from '@runclub/contract/features/practices';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useQuerySnapshot } from '../../backend/use-query-snapshot';
import { ChoiceField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { listOptions } from '../../ui/option';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PracticeFields } from './practice-fields';

const SCOPE_OPTIONS = listOptions<SeriesScope>({
  one: 'This one',
  following: 'This and the following',
});

function EditPracticeForm({ practice }: { practice: PracticeDetail }): ReactNode {
  const navigation = useNavigation();
  const { id, title, description, program, date, time, durationMin, locationText, capacity } =
    practice;
  const form = useBackendForm('updatePractice', {
    defaultValues: {
      practiceId: id,
      revision: practice.revision,
      scope: 'one',
      title,
      description,
      program,
      date,
      time,
      durationMin,
      locationText,
      capacity,
    },
    successMessage: 'Practice saved',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen form={form}>
      {practice.hasFollowing && (
        <ChoiceField control={form.control} name="scope" label="Change" options={SCOPE_OPTIONS} />
      )}
      <PracticeFields />
      <Text variant="detail" color="muted">
        Those who booked are told about a new time or place. Fewer spots removes nobody.
      </Text>
    </FormScreen>
  );
}

export function EditPracticeScreen({
  route,
}: StaticScreenProps<{ practiceId: string }>): ReactNode {
  const { practiceId } = route.params;
  const query = useQuerySnapshot(useBackendQuery('getPractice', { practiceId }));
  return query.data ? <EditPracticeForm practice={query.data} /> : <Screen query={query} />;
}
