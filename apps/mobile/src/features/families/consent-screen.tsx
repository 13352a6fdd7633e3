import type { ReactNode } from 'react';

export function ConsentScreen(): ReactNode {
  return null;
}
