import type { PracticeDetail } from '@runclub/contract/features/practices';
import type { ReactNode } from 'react';

export function PracticeChatLink(_props: { practice: PracticeDetail }): ReactNode {
  return null;
}
