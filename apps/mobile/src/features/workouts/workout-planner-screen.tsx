import type { ReactNode } from 'react';

export function WorkoutPlannerScreen(): ReactNode {
  return null;
}
