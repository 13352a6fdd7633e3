import type { Input } from '@runclub/contract';
import type { AthleteHistory } from '@runclub/contract/features/results';
import { formatDuration } from '@runclub/domain/duration';
import { DISTANCE_LABELS } from '@runclub/domain/paces';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { CheckboxField, DateTimeField } from '../../forms/fields';
import { AthleteHeading } from '../athletes/athlete-heading';
import { RaceTimeFields } from './race-time-fields';
import { describePaceTime } from './result-text';

/** The fields that adding and correcting a result share. Needs a FormProvider. */
export function ResultFields({ history }: { history: AthleteHistory }): ReactNode {
  const { control } = useFormContext<Omit<Input<'addResult'>, 'athleteId'>>();
  const distance = useWatch({ control, name: 'distance' });
  const record = history.records.find((result) => result.distance === distance);
  const recordText = record ? formatDuration(record.timeSec) : 'none yet';

  return (
    <>
      <AthleteHeading
        name={history.athlete.name}
        detail={`${DISTANCE_LABELS[distance]} PR: ${recordText}`}
      />
      <RaceTimeFields />
      <DateTimeField control={control} name="date" mode="date" label="Race date" />
      <CheckboxField
        control={control}
        name="updatePaces"
        label="Update paces from this result"
        hint={describePaceTime(history.athlete.raceTime)}
      />
    </>
  );
}
