import { isCalendarDate } from '@runclub/domain/calendar';
import { formatShortDate } from '@runclub/domain/date-format';
import { checkReportRange, type DateRange, getRecentWeeks } from '@runclub/domain/report-range';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useToday } from '../../backend/use-club-clock';
import { DateTimeField } from '../../forms/fields';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Chips } from '../../ui/chips';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

/** Each value is a number of weeks. */
const PRESETS = [
  { value: 4, label: 'Last 4 weeks' },
  { value: 12, label: 'Last 12 weeks' },
  { value: 53, label: 'Last 12 months' },
  { value: 261, label: 'Last 5 years' },
];

interface RangePickerProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

function CustomRangeForm({ range, onChange }: RangePickerProps): ReactNode {
  const { control, handleSubmit, setError } = useForm({ defaultValues: range });

  function applyRange(values: DateRange): void {
    const isComplete = isCalendarDate(values.from) && isCalendarDate(values.to);
    const message = isComplete ? checkReportRange(values) : 'Choose both dates';
    if (message) setError('to', { message });
    else onChange(values);
  }

  return (
    <>
      <DateTimeField control={control} name="from" mode="date" label="From" />
      <DateTimeField control={control} name="to" mode="date" label="To" />
      <Button label="Show these dates" variant="primary" onPress={handleSubmit(applyRange)} />
    </>
  );
}

export function RangePicker({ range, onChange }: RangePickerProps): ReactNode {
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const preset = PRESETS.find(
    ({ value }) => range.to === today && range.from === getRecentWeeks(today, value).from,
  );

  function selectRange(newRange: DateRange): void {
    setOpen(false);
    onChange(newRange);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={CalendarRange}
          title={preset?.label ?? 'Custom dates'}
          subtitle={`${formatShortDate(range.from)} – ${formatShortDate(range.to)}`}
          onPress={() => setOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet title="Dates" onClose={() => setOpen(false)}>
          <Chips
            fill
            label="Range"
            options={PRESETS}
            value={preset?.value ?? null}
            onChange={(weekCount) => selectRange(getRecentWeeks(today, weekCount))}
          />
          <CustomRangeForm range={range} onChange={selectRange} />
        </Sheet>
      )}
    </>
  );
}
