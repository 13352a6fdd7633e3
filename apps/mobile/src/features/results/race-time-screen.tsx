import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { Athlete } from '@runclub/contract/features/accounts';
import { formatDuration } from '@runclub/domain/duration';
import {
  checkPaceTime,
  convertToPaceTime,
  needsEquivalent,
  PACE_TIME_LIMIT_MESSAGE,
} from '@runclub/domain/race-time';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useAccount } from '../../backend/session';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useToday } from '../../backend/use-club-clock';
import { DateTimeField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { Banner } from '../../ui/banner';
import { CheckboxRow } from '../../ui/checkbox';
import { Screen } from '../../ui/screen';
import { AthleteHeading } from '../athletes/athlete-heading';
import { PaceTable } from './pace-table';
import { RaceTimeFields } from './race-time-fields';
import { describePaceTime } from './result-text';
import { useResultToast } from './use-result-toast';

function RaceTimeForm({ athlete }: { athlete: Athlete }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const showResultToast = useResultToast();
  // The time starts empty: saving the current one again would record a race that was never run.
  const form = useBackendForm('setRaceTime', {
    defaultValues: {
      athleteId: athlete.id,
      distance: athlete.raceTime?.distance ?? '5k',
      timeSec: undefined,
      date: today,
      // The button names the equivalent whenever it applies.
      allowEquivalent: true,
    },
    onSuccess({ isNewRecord }, input) {
      showResultToast(input, isNewRecord);
      navigation.goBack();
    },
  });
  const { control } = form;
  const [distance, timeSec, date] = useWatch({ control, name: ['distance', 'timeSec', 'date'] });

  const typedTime = timeSec ? { distance, timeSec } : null;
  const paceTime = typedTime ? convertToPaceTime(typedTime) : athlete.raceTime;
  const equivalent = typedTime && needsEquivalent(typedTime) ? paceTime : null;
  const saveLabel = equivalent ? `Use 5K equivalent ${formatDuration(equivalent.timeSec)}` : 'Save';

  return (
    <FormScreen form={form} submitLabel={saveLabel}>
      <AthleteHeading name={athlete.name} detail={describePaceTime(athlete.raceTime)} />
      <RaceTimeFields />
      {equivalent && (
        <Banner
          tone="accent"
          icon={Info}
          message={`${PACE_TIME_LIMIT_MESSAGE} This mile is faster, so its 5K equivalent can set them.`}
        />
      )}
      <CheckboxRow
        label="This is an estimate, not a race"
        isChecked={date === null}
        onChange={(isEstimate) => form.setValue('date', isEstimate ? null : today)}
      />
      {date !== null && (
        <DateTimeField
          control={control}
          name="date"
          mode="date"
          label="Race date"
          hint="The race is also kept as a result."
        />
      )}
      {paceTime && checkPaceTime(paceTime) === null && <PaceTable raceTime={paceTime} />}
    </FormScreen>
  );
}

export function RaceTimeScreen({ route }: StaticScreenProps<{ athleteId: string }>): ReactNode {
  const { athleteId } = route.params;
  const ownAthlete = useAccount().athletes.find(({ id }) => id === athleteId);
  const query = useBackendQuery('athleteHistory', { athleteId }, { enabled: !ownAthlete });
  const athlete = ownAthlete ?? query.data?.athlete;
  return athlete ? <RaceTimeForm athlete={athlete} /> : <Screen query={query} />;
}
