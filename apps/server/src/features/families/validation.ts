import type { CalendarDate } from '@runclub/domain/calendar';
import { checkYouthBirthDate } from '@runclub/domain/family';
import { InvalidInput } from '../../http/refusal';

export function assertYouthBirthDate(birthDate: CalendarDate, today: CalendarDate): void {
  const message = checkYouthBirthDate(birthDate, today);
  if (message) throw new InvalidInput({ birthDate: message });
}
