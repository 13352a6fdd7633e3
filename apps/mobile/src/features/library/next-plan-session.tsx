import type { ReactNode } from 'react';

export function NextPlanSession(): ReactNode {
  return null;
}
