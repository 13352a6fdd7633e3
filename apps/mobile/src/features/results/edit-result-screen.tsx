import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { AthleteHistory, RaceResult } from '@runclub/contract/features/results';
import { formatRaceTime } from '@runclub/domain/paces';
import { isSourceOfPaces } from '@runclub/domain/race-time';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ResultFields } from './result-fields';

interface EditResultFormProps {
  history: AthleteHistory;
  result: RaceResult;
  onDelete: () => void;
  isDeleting: boolean;
}

function EditResultForm({ history, result, onDelete, isDeleting }: EditResultFormProps): ReactNode {
  const navigation = useNavigation();
  const dialog = useDialog();
  const { id, distance, timeSec, date } = result;
  const setsPaces = isSourceOfPaces(result, history.athlete.raceTime);
  const form = useBackendForm('updateResult', {
    defaultValues: { id, distance, timeSec, date, updatePaces: setsPaces },
    successMessage: 'Result corrected',
    onSuccess: () => navigation.goBack(),
  });

  async function confirmDeletion(): Promise<void> {
    const pacesNote = setsPaces ? ' Paces stay as they are until the race time is changed.' : '';
    const isConfirmed = await dialog.confirm({
      title: `Delete ${formatRaceTime(result)}?`,
      message: `PRs and the progress chart are worked out again without it.${pacesNote}`,
      confirmLabel: 'Delete result',
      dismissLabel: 'Keep it',
    });
    if (isConfirmed) onDelete();
  }

  return (
    <FormScreen form={form}>
      <ResultFields history={history} />
      <Button
        label="Delete result"
        variant="danger"
        onPress={confirmDeletion}
        isBusy={isDeleting}
      />
    </FormScreen>
  );
}

export function EditResultScreen({
  route,
}: StaticScreenProps<{ athleteId: string; resultId: string }>): ReactNode {
  const { athleteId, resultId } = route.params;
  const navigation = useNavigation();
  const query = useBackendQuery('athleteHistory', { athleteId });
  // Owned here, because the form unmounts as soon as its result is gone.
  const deletion = useBackendMutation('deleteResult', { successMessage: 'Result deleted' });

  const history = query.data;
  const result = history?.progress.find(({ id }) => id === resultId);
  if (!history || !result) {
    return (
      <Screen query={query}>
        {history && <EmptyState icon={Timer} message="This result was deleted." />}
      </Screen>
    );
  }
  return (
    <EditResultForm
      history={history}
      result={result}
      onDelete={() => deletion.mutate({ id: resultId }, { onSuccess: () => navigation.goBack() })}
      isDeleting={deletion.isPending}
    />
  );
}
