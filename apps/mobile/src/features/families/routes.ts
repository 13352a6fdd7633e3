import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const familyRoutes = {
  Family: {
    screen: deferScreen('FamilyScreen'),
    linking: 'family',
    options: { title: 'Family' },
  },
  EmergencyPhone: {
    screen: deferScreen('EmergencyPhoneScreen'),
    linking: 'profile/emergency-phone',
    options: { title: 'Emergency phone' },
  },
  Consent: {
    screen: deferScreen('ConsentScreen'),
    linking: 'admin/consent',
    options: { title: 'Consent' },
    if: requirePermission('admin'),
  },
  GuardianRequests: {
    screen: deferScreen('GuardianRequestsScreen'),
    linking: 'admin/guardians',
    options: { title: 'Guardians' },
    if: requirePermission('admin'),
  },
};
