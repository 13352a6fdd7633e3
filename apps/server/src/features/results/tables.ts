import type { CalendarDate } from '@runclub/domain/calendar';
import type { Distance } from '@runclub/domain/paces';
import type { ResultSource } from '@runclub/domain/records';
import type { Generated, GeneratedAlways } from 'kysely';

export interface ResultTables {
  results: {
    id: Generated<string>;
    sequence_number: GeneratedAlways<number>;
    athlete_id: string;
    distance: Distance;
    time_sec: number;
    date: CalendarDate;
    source: ResultSource;
    practice_id: string | null;
  };
}
