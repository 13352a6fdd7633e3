import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { AthleteHistory } from '@runclub/contract/features/results';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useToday } from '../../backend/use-club-clock';
import { useBackendForm } from '../../forms/use-backend-form';
import { Button } from '../../ui/button';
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
    <Screen
      footer={
        <Button
          label="Save result"
          variant="primary"
          onPress={form.submit}
          isBusy={form.isSubmitting}
        />
      }
    >
      <FormProvider {...form}>
        <ResultFields history={history} />
      </FormProvider>
    </Screen>
  );
}

export function NewResultScreen({ route }: StaticScreenProps<{ athleteId: string }>): ReactNode {
  const query = useBackendQuery('athleteHistory', { athleteId: route.params.athleteId });
  return query.data ? <NewResultForm history={query.data} /> : <Screen query={query} />;
}
