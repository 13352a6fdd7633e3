export { FamilyScreen } from './family-screen';
export { EmergencyPhoneScreen } from './emergency-phone-screen';
export { ConsentScreen } from './consent-screen';
export { GuardianRequestsScreen } from './guardian-requests-screen';
