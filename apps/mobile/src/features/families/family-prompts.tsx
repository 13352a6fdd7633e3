import type { ReactNode } from 'react';

export function FamilyPrompts(): ReactNode {
  return null;
}
