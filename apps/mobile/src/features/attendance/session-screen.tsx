import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CheckInList } from './check-in-list';

export function SessionScreen({ route }: StaticScreenProps<{ practiceId: string }>): ReactNode {
  return <CheckInList practiceId={route.params.practiceId} />;
}
