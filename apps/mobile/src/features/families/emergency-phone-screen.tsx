import type { ReactNode } from 'react';

export function EmergencyPhoneScreen(): ReactNode {
  return null;
}
