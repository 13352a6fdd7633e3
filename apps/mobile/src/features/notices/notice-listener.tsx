import type { ReactNode } from 'react';

export function NoticeListener(): ReactNode {
  return null;
}
