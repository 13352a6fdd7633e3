import { formatRaceTime, type RaceTime } from '@runclub/domain/paces';

export function describePaceTime(raceTime: RaceTime | null): string {
  return raceTime ? `Paces come from ${formatRaceTime(raceTime)}` : 'No paces yet';
}
