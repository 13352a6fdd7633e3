import type { Athlete } from '@runclub/contract/features/accounts';
import { coversAdult } from '@runclub/domain/membership';
import { ATHLETE_KIND_BY_PROGRAM, type Program } from '@runclub/domain/practice';
import { type ReactNode, useState } from 'react';
import { useAccount } from '../../backend/session';
import { Chips } from '../../ui/chips';

/** The family's athletes who train. That leaves out a parent whose plan covers only children. */
export function useTrainingAthletes(): Athlete[] {
  const { athletes, membership, permissions } = useAccount();
  const isRunner = permissions.coach || (membership !== null && coversAdult(membership.plan));
  return athletes.filter((athlete) => athlete.active && (athlete.kind === 'youth' || isRunner));
}

export interface AthleteSelection {
  athletes: Athlete[];
  /** Undefined if nobody in the family trains. */
  athlete: Athlete | undefined;
  selectAthlete: (athleteId: string) => void;
}

/** `program` narrows the choice to the athletes who belong to it. */
export function useAthleteSelection(program?: Program): AthleteSelection {
  const [athleteId, selectAthlete] = useState<string>();
  const athletes = useTrainingAthletes().filter(
    ({ kind }) => !program || kind === ATHLETE_KIND_BY_PROGRAM[program],
  );
  return {
    athletes,
    athlete: athletes.find(({ id }) => id === athleteId) ?? athletes[0],
    selectAthlete,
  };
}

/** Hidden while the user is the only choice. */
export function AthleteSwitcher({ selection }: { selection: AthleteSelection }): ReactNode {
  const { athletes, athlete, selectAthlete } = selection;
  if (athletes.every(({ kind }) => kind === 'self')) return null;
  const options = athletes.map(({ id, kind, name }) => ({
    value: id,
    label: kind === 'self' ? 'Me' : name,
  }));
  return (
    <Chips label="Athlete" options={options} value={athlete?.id ?? null} onChange={selectAthlete} />
  );
}
