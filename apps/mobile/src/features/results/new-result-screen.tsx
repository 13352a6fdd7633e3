import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { AthleteHistory } from '@runclub/contract/features/results';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useToday } from '../../backend/use-club-clock';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { Screen } from '../../ui/screen';
import { ResultFields } from './result-fields';
import { useResultToast } from './use-result-toast';

function NewResultForm({ history }: { history: AthleteHistory }): ReactNode {
  const navigation = useNavigation();
  const showResultToast = useResultToast();
  const athleteId = history.athlete.id;
  const form = useBackendForm('addResult', {
    defaultValues: {
      athleteId,
      distance: '5k',
      timeSec: undefined,
      date: useToday(),
      updatePaces: false,
    },
    onSuccess({ isNewRecord }, input) {
      showResultToast(input, isNewRecord);
      navigation.dispatch(StackActions.popTo('AthleteHistory', { athleteId }));
    },
  });

  return (
    <FormScreen form={form} submitLabel="Save result">
      <ResultFields history={history} />
    </FormScreen>
  );
}

export function NewResultScreen({ route }: StaticScreenProps<{ athleteId: string }>): ReactNode {
  const query = useBackendQuery('athleteHistory', { athleteId: route.params.athleteId });
  return query.data ? <NewResultForm history={query.data} /> : <Screen query={query} />;
}
