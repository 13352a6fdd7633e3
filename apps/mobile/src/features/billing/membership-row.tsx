import type { ReactNode } from 'react';

export function MembershipRow(): ReactNode {
  return null;
}
