import type { ReactNode } from 'react';

export function EnterResultsScreen(): ReactNode {
  return null;
}
