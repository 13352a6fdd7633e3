import type { CalendarDate } from '@runclub/domain/calendar';
import type { RaceTime } from '@runclub/domain/paces';
import { checkPaceTime, checkResultTime, convertToPaceTime } from '@runclub/domain/race-time';
import { InvalidInput } from '../../http/refusal';

/** `path` is the input path of the time. */
export function assertValidTime(
  result: RaceTime & { updatePaces?: boolean },
  path = 'timeSec',
): void {
  const message = result.updatePaces
    ? checkPaceTime(convertToPaceTime(result))
    : checkResultTime(result);
  if (message) throw new InvalidInput({ [path]: message });
}

export function assertValidDate(date: CalendarDate, today: CalendarDate): void {
  if (date > today) throw new InvalidInput({ date: 'A race date can’t be in the future' });
}
