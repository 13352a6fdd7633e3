import type { CalendarDate } from '@runclub/domain/calendar';
import { InvalidInput } from '../../http/refusal';

export function assertValidDate(date: CalendarDate, today: CalendarDate): void {
  if (date > today) throw new InvalidInput({ date: 'A race date can’t be in the future' });
}
