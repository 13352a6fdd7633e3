import type { ReactNode } from 'react';

export function MembershipBanner(): ReactNode {
  return null;
}
