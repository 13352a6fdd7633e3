import type { Input } from '@runclub/contract';
import type { Insertable } from 'kysely';
import { convertToClubTime, convertToInstant } from '../../club-time';
import type { Tables } from '../../db/database';

type PracticeFields = Omit<Input<'createPractice'>, 'weeks'>;

export function buildPracticeColumns(
  fields: PracticeFields,
  timeZone: string,
): Omit<Insertable<Tables['practices']>, 'series_id'> {
  const startsAt = convertToInstant(fields, timeZone);
  return {
    title: fields.title,
    description: fields.description ?? '',
    program: fields.program,
    starts_at: startsAt,
    // Derived from the instant, which differs from the input for a time skipped by daylight saving.
    ...convertToClubTime(startsAt, timeZone),
    duration_min: fields.durationMin,
    location_text: fields.locationText,
    capacity: fields.capacity,
  };
}
