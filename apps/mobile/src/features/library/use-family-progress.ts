import type { Athlete } from '@runclub/contract/features/accounts';
import type { PlanProgress } from '@runclub/contract/features/library';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useTrainingAthletes } from '../athletes/athlete-switcher';

export interface AthleteProgress extends PlanProgress {
  athlete: Athlete;
}

/** The plans that the family's training athletes have started. Undefined until they are loaded. */
export function useFamilyProgress(): AthleteProgress[] | undefined {
  const athletes = useTrainingAthletes();
  const { data } = useBackendQuery('listPlanProgress', {});
  if (!data) return undefined;
  return athletes.flatMap((athlete) =>
    data.progress
      .filter(({ athleteId }) => athleteId === athlete.id)
      .map((progress) => ({ ...progress, athlete })),
  );
}
