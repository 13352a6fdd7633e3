import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const familyRoutes = {
  Family: {
    screen: deferScreen('FamilyScreen'),
    linking: 'family',
    options: { title: 'Family' },
  },
  AddChild: {
    screen: deferScreen('AddChildScreen'),
    linking: 'family/new',
    options: { title: 'Add youth athlete' },
  },
  Child: {
    screen: deferScreen('ChildScreen'),
    linking: 'family/:athleteId',
    options: { title: 'Details and consent' },
  },
  EditChild: {
    screen: deferScreen('EditChildScreen'),
    linking: 'family/:athleteId/edit',
    options: { title: 'Edit details' },
  },
  ChildConsent: {
    screen: deferScreen('ChildConsentScreen'),
    linking: 'family/:athleteId/consent',
    options: { title: 'Consent' },
  },
  ProposeGuardian: {
    screen: deferScreen('ProposeGuardianScreen'),
    linking: 'family/:athleteId/guardian',
    options: { title: 'Second guardian' },
  },
  GuardianInvitation: {
    screen: deferScreen('GuardianInvitationScreen'),
    linking: 'family/invitations/:invitationId',
    options: { title: 'Guardian invitation' },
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
