import { formatDuration, formatDurationInWords } from '@runclub/domain/duration';
import { type Distance, DISTANCE_LABELS } from '@runclub/domain/paces';
import { parseTypedTime } from '@runclub/domain/typed-time';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { Chips } from '../../ui/chips';
import { Field } from '../../ui/field';
import { listOptions } from '../../ui/option';
import { TimeInput } from './time-input';

export const TIME_ENTRY_HINT = 'Digits are enough: 2510 is 25:10.';

const DISTANCE_OPTIONS = listOptions(DISTANCE_LABELS);

export function DistanceChips(props: {
  value: Distance;
  onChange: (distance: Distance) => void;
}): ReactNode {
  return (
    <Field label="Distance">
      <Chips fill label="Distance" options={DISTANCE_OPTIONS} {...props} />
    </Field>
  );
}

interface RaceTimeValues {
  distance: Distance;
  timeSec: number | null;
}

/** Edits `distance` and `timeSec` of the enclosing FormProvider. */
export function RaceTimeFields(): ReactNode {
  const { field: distance } = useController<RaceTimeValues, 'distance'>({ name: 'distance' });
  const { field, fieldState } = useController<RaceTimeValues, 'timeSec'>({ name: 'timeSec' });
  const { ref, value: timeSec, onChange: setTimeSec } = field;
  const [text, setText] = useState(timeSec ? formatDuration(timeSec) : '');

  // The distance decides what the text means, so a change to either is parsed again.
  function changeInput(newText: string, newDistance: Distance): void {
    setText(newText);
    distance.onChange(newDistance);
    setTimeSec(parseTypedTime(newText, newDistance));
  }

  return (
    <>
      <DistanceChips value={distance.value} onChange={(value) => changeInput(text, value)} />
      <Field
        label="Time"
        hint={timeSec ? formatDurationInWords(timeSec) : TIME_ENTRY_HINT}
        error={fieldState.error?.message}
      >
        <TimeInput
          ref={ref}
          label="Time"
          variant="title"
          value={text}
          onChangeText={(value) => changeInput(value, distance.value)}
          isInvalid={fieldState.invalid}
        />
      </Field>
    </>
  );
}
