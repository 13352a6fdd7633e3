import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function SessionScreen(_props: StaticScreenProps<{ practiceId: string }>): ReactNode {
  return null;
}
