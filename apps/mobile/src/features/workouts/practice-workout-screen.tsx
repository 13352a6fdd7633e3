import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function PracticeWorkoutScreen(
  _props: StaticScreenProps<{ practiceId: string }>,
): ReactNode {
  return null;
}
