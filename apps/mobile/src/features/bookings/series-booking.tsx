import type { SeriesBookingResult } from '@runclub/contract/features/bookings';
import type { BookingOption, PracticeDetail } from '@runclub/contract/features/practices';
import { formatDay } from '@runclub/domain/date-format';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { getFirstName } from '../practices/practice-text';
import { findRemedy } from './remedy-button';

interface ResultsSheetProps {
  results: SeriesBookingResult[];
  onClose: () => void;
}

function ResultsSheet({ results, onClose }: ResultsSheetProps): ReactNode {
  const bookedCount = results.filter(({ refusal }) => !refusal).length;
  return (
    <Sheet title={`${bookedCount} of ${results.length} booked`} onClose={onClose}>
      <ListCard>
        {results.map(({ practiceId, date, refusal }) => (
          <ListRow
            key={practiceId}
            title={formatDay(date)}
            subtitle={refusal?.message ?? 'Booked'}
            leading={
              <Icon
                source={refusal ? CircleAlert : CircleCheck}
                color={refusal ? 'danger' : 'success'}
              />
            }
          />
        ))}
      </ListCard>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

/** A row for each athlete who can book more of the series, and the outcome for each week. */
export function SeriesBooking({ practice }: { practice: PracticeDetail }): ReactNode {
  const booking = useBackendMutation('bookSeries');
  const options = practice.options.filter((option) => option.canBookSeries && !findRemedy(option));

  function formatTitle({ name }: BookingOption): string {
    return practice.program === 'youth'
      ? `Book the series for ${getFirstName(name)}`
      : 'Book the series';
  }

  return (
    <>
      {options.length > 0 && (
        <ListCard>
          {options.map((option) => (
            <ListRow
              key={option.athleteId}
              icon={Repeat}
              title={formatTitle(option)}
              subtitle={booking.isPending ? 'Booking…' : 'Every week on the schedule'}
              trailing={null}
              disabled={booking.isPending}
              onPress={() =>
                booking.mutate({ practiceId: practice.id, athleteId: option.athleteId })
              }
            />
          ))}
        </ListCard>
      )}
      {booking.data && <ResultsSheet results={booking.data.results} onClose={booking.reset} />}
    </>
  );
}
