import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';
import { PracticeScreen } from './practice-screen';

export const practiceRoutes = {
  Practice: { screen: PracticeScreen, linking: 'practices/:practiceId' },
  NewPractice: {
    screen: deferScreen('NewPracticeScreen'),
    linking: 'practices/new',
    options: { title: 'New practice' },
    if: requirePermission('coach'),
  },
  EditPractice: {
    screen: deferScreen('EditPracticeScreen'),
    linking: 'practices/:practiceId/edit',
    options: { title: 'Edit practice' },
    if: requirePermission('coach'),
  },
  Waitlist: {
    screen: deferScreen('WaitlistScreen'),
    linking: 'practices/:practiceId/waitlist',
    options: { title: 'Waitlist' },
    if: requirePermission('coach'),
  },
  LaterPractices: {
    screen: deferScreen('LaterPracticesScreen'),
    linking: 'schedule/later',
    options: { title: 'Later practices' },
    if: requirePermission('coach'),
  },
};
