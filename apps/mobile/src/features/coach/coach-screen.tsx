import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { parseView, ViewSwitcher } from '../../ui/view-switcher';
import { TodaysSession } from '../attendance/todays-session';
import { AdminTools } from './admin-tools';
import { CoachTools } from './coach-tools';

const COACH_LABELS = { session: 'Session', tools: 'Tools' };
const ADMIN_LABELS = { ...COACH_LABELS, admin: 'Admin' };

export function CoachScreen({
  route,
}: StaticScreenProps<{ view?: keyof typeof ADMIN_LABELS } | undefined>): ReactNode {
  const labels: Record<string, string> = useAccount().permissions.admin
    ? ADMIN_LABELS
    : COACH_LABELS;
  const view = parseView(labels, route.params?.view);
  return (
    <>
      <ViewSwitcher labels={labels} view={view} />
      {view === 'session' && <TodaysSession />}
      {view === 'tools' && <CoachTools />}
      {view === 'admin' && <AdminTools />}
    </>
  );
}
