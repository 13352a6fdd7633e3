import type { ReactNode } from 'react';

export function MembershipAdminSection(_props: { memberId: string }): ReactNode {
  return null;
}
