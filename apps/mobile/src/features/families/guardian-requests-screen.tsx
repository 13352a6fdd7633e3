import type { ReactNode } from 'react';

export function GuardianRequestsScreen(): ReactNode {
  return null;
}
