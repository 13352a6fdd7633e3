import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function RaceTimeScreen(_props: StaticScreenProps<{ athleteId: string }>): ReactNode {
  return null;
}
