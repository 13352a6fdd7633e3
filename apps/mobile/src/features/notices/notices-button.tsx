import type { ReactNode } from 'react';

export function NoticesButton(): ReactNode {
  return null;
}
