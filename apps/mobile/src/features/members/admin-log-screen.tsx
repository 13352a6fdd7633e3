import type { ReactNode } from 'react';

export function AdminLogScreen(): ReactNode {
  return null;
}
