import type { ReactNode } from 'react';

export function ModerationRow(): ReactNode {
  return null;
}
