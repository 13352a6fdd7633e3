import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function NewAnnouncementScreen(
  _props: StaticScreenProps<{ practiceId?: string } | undefined>,
): ReactNode {
  return null;
}
