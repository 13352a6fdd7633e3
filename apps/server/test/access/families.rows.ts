import { confirmGuardian } from '../../src/features/families/confirm-guardian';
import type { TestClub, TestUser } from '../support/test-club';
import { type AccessRows, ADMINS, OWNER, SIGNED_IN } from './access-row';

const CHILD_FIELDS = { name: 'Noor Aziz', birthDate: '2015-09-12', emergencyPhone: '212 555 0142' };
const GUARDIAN_FIELDS = { name: 'Pat Lund', email: 'pat@example.com' };

async function arrangeProposal(club: TestClub, guardian: TestUser, email = GUARDIAN_FIELDS.email) {
  const athleteId = await club.addChild(guardian);
  const proposal = await guardian.call('proposeGuardian', { ...GUARDIAN_FIELDS, athleteId, email });
  return { athleteId, ...proposal };
}

async function arrangeInvitation(club: TestClub, invitee: TestUser) {
  const { invitationId } = await arrangeProposal(club, await club.addUser(), invitee.email);
  await confirmGuardian(club.getContext(), { invitationId });
  return { invitationId, consentVersion: '1', emergencyPhone: '212 555 0177' };
}

function arrangeChildWith<Fields>(fields: Fields) {
  return async (club: TestClub, member: TestUser) => ({
    athleteId: await club.addChild(member),
    ...fields,
  });
}

export default {
  getFamily: { allowed: SIGNED_IN, arrange: () => ({}) },
  addAthlete: { allowed: SIGNED_IN, arrange: () => ({ ...CHILD_FIELDS, consentVersion: '1' }) },
  updateAthlete: { allowed: OWNER, arrange: arrangeChildWith(CHILD_FIELDS) },
  deleteAthlete: { allowed: OWNER, arrange: arrangeChildWith({}) },
  setEmergencyPhone: { allowed: SIGNED_IN, arrange: () => ({ emergencyPhone: '212 555 0142' }) },
  giveConsent: { allowed: OWNER, arrange: arrangeChildWith({ consentVersion: '1' }) },
  withdrawConsent: { allowed: OWNER, arrange: arrangeChildWith({}) },
  proposeGuardian: { allowed: OWNER, arrange: arrangeChildWith(GUARDIAN_FIELDS) },
  listSecondGuardians: { allowed: ADMINS, arrange: () => ({}) },
  confirmGuardian: { allowed: ADMINS, arrange: arrangeProposal },
  acceptGuardianship: { allowed: OWNER, arrange: arrangeInvitation },
  declineGuardianship: { allowed: OWNER, arrange: arrangeInvitation },
  revokeGuardian: { allowed: [...OWNER, ...ADMINS], arrange: arrangeProposal },
  listConsentTexts: { allowed: ADMINS, arrange: () => ({}) },
  publishConsentText: { allowed: ADMINS, arrange: () => ({ body: 'My child may take part.' }) },
  exportConsents: { allowed: ADMINS, arrange: () => ({}) },
} satisfies AccessRows;
