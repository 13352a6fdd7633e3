import type { ReactNode } from 'react';

export function TodaysSession(): ReactNode {
  return null;
}
