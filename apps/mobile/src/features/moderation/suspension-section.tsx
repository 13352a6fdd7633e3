import type { ReactNode } from 'react';

export function SuspensionSection(_props: {
  userId: string;
  name: string;
  suspensionReason: string | null;
}): ReactNode {
  return null;
}
