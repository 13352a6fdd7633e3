import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';
import { PracticeScreen } from './practice-screen';

const useIsCoach = requirePermission('coach');

export const practiceRoutes = {
  Practice: { screen: PracticeScreen, linking: 'practices/:practiceId' },
  NewPractice: {
    screen: deferScreen('NewPracticeScreen'),
    linking: 'practices/new',
    options: { title: 'New practice' },
    if: useIsCoach,
  },
  EditPractice: {
    screen: deferScreen('EditPracticeScreen'),
    linking: 'practices/:practiceId/edit',
    options: { title: 'Edit practice' },
    if: useIsCoach,
  },
  Waitlist: {
    screen: deferScreen('WaitlistScreen'),
    linking: 'practices/:practiceId/waitlist',
    options: { title: 'Waitlist' },
    if: useIsCoach,
  },
  LaterPractices: {
    screen: deferScreen('LaterPracticesScreen'),
    linking: 'schedule/later',
    options: { title: 'Later practices' },
    if: useIsCoach,
  },
};
