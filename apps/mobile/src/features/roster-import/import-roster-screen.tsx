import type { ReactNode } from 'react';

export function ImportRosterScreen(): ReactNode {
  return null;
}
