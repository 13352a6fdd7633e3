import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function CommunityScreen(
  _props: StaticScreenProps<{ view?: 'wall' | 'chats' } | undefined>,
): ReactNode {
  return null;
}
