import type { familiesContract } from '@runclub/contract/features/families';
import type { Handlers } from '../../http/handler';
import { acceptGuardianship } from './accept-guardianship';
import { addAthlete } from './add-athlete';
import { confirmGuardian } from './confirm-guardian';
import { declineGuardianship } from './decline-guardianship';
import { deleteAthlete } from './delete-athlete';
import { exportConsents } from './export-consents';
import { getFamily } from './get-family';
import { giveConsent } from './give-consent';
import { listConsentTexts } from './list-consent-texts';
import { listSecondGuardians } from './list-second-guardians';
import { proposeGuardian } from './propose-guardian';
import { publishConsentText } from './publish-consent-text';
import { revokeGuardian } from './revoke-guardian';
import { setEmergencyPhone } from './set-emergency-phone';
import { updateAthlete } from './update-athlete';
import { withdrawConsent } from './withdraw-consent';

export const familyHandlers: Handlers<typeof familiesContract> = {
  getFamily,
  addAthlete,
  updateAthlete,
  deleteAthlete,
  setEmergencyPhone,
  giveConsent,
  withdrawConsent,
  proposeGuardian,
  listSecondGuardians,
  confirmGuardian,
  acceptGuardianship,
  declineGuardianship,
  revokeGuardian,
  listConsentTexts,
  publishConsentText,
  exportConsents,
};
