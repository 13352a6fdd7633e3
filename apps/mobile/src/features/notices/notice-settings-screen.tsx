import type { ReactNode } from 'react';

export function NoticeSettingsScreen(): ReactNode {
  return null;
}
