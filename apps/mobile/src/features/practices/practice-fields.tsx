import type { Input } from '@runclub/contract';
import { PROGRAM_LABELS } from '@runclub/domain/practice';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useAccount } from '../../backend/session';
import { useToday } from '../../backend/use-club-clock';
import { ChoiceField, DateTimeField, TextField } from '../../forms/fields';
import { Column, Row } from '../../ui/layout';
import { listOptions } from '../../ui/option';
import { formatTimeZone } from './practice-text';

/** The fields that creating and editing a practice share. Needs a FormProvider. */
export function PracticeFields(): ReactNode {
  const { control } = useFormContext<Input<'createPractice'>>();
  const { club } = useAccount();
  const today = useToday();
  const date = useWatch({ control, name: 'date' });

  return (
    <>
      <TextField control={control} name="title" label="Title" />
      <ChoiceField
        control={control}
        name="program"
        label="Program"
        options={listOptions(PROGRAM_LABELS)}
      />
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label="Date"
        hint={date && date < today ? 'This date is in the past.' : undefined}
      />
      <DateTimeField
        control={control}
        name="time"
        mode="time"
        label="Start time"
        hint={`In ${formatTimeZone(club.timeZone)}`}
      />
      <TextField control={control} name="locationText" label="Place" />
      <Row gap="md" align="flex-start">
        <Column fill>
          <TextField control={control} name="durationMin" label="Minutes" inputMode="numeric" />
        </Column>
        <Column fill>
          <TextField control={control} name="capacity" label="Spots" inputMode="numeric" />
        </Column>
      </Row>
      <TextField control={control} name="description" label="Description (optional)" multiline />
    </>
  );
}
