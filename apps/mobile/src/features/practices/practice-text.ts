import type { Athlete } from '@runclub/contract/features/accounts';
import type { PracticeSummary, ScheduledPractice } from '@runclub/contract/features/practices';
import type { Tone } from '../../ui/theme';

const FEW_SPOTS = 5;

/** `New York time` */
export function formatTimeZone(timeZone: string): string {
  const city = timeZone.split('/').at(-1) ?? timeZone;
  return city === 'UTC' ? city : `${city.replaceAll('_', ' ')} time`;
}

export function getSpotsTone({ spotsLeft }: PracticeSummary): Tone {
  if (spotsLeft === 0) return 'danger';
  return spotsLeft <= FEW_SPOTS ? 'warning' : 'muted';
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** `Mia and Leo`, or an empty string if none of the user's children is booked. */
export function formatBookedChildren(practice: ScheduledPractice, athletes: Athlete[]): string {
  const firstNames = athletes
    .filter(({ id, kind }) => kind === 'youth' && practice.bookedAthleteIds.includes(id))
    .map(({ name }) => getFirstName(name));
  return [firstNames.slice(0, -1).join(', '), firstNames.at(-1)].filter(Boolean).join(' and ');
}
