import type { CalendarDate } from '@runclub/domain/calendar';
import type { ConsentStatus } from '@runclub/domain/family';
import { parsePhoneNumber } from '@runclub/domain/phone';
import { object } from 'yup';
import { declareOutput, type FeatureContract, NO_OUTPUT } from '../define';
import type { ExportedFile } from '../exported-file';
import { calendarDate, checkedString, email, id, singleLine, text } from '../fields';

export interface ConsentText {
  version: string;
  body: string;
}

/** `proposed` awaits an admin, and `invited` awaits the second guardian's consent. */
export type InvitationStatus = 'proposed' | 'invited';

/** A child as one of their guardians sees them. */
export interface Child {
  id: string;
  name: string;
  birthDate: CalendarDate;
  emergencyPhone: string;
  /** Whether the caller is the first guardian. */
  isPrimary: boolean;
  /** The caller's own latest consent. */
  consent: { status: ConsentStatus; version: string; acceptedOn: CalendarDate };
  otherGuardianName: string | null;
  invitation: { name: string; email: string; status: InvitationStatus } | null;
}

export interface ReceivedInvitation {
  id: string;
  childName: string;
  firstGuardianName: string;
}

export interface Family {
  children: Child[];
  /** The caller's invitations that an admin has confirmed. */
  invitations: ReceivedInvitation[];
  consentText: ConsentText;
}

export interface SecondGuardian {
  athleteId: string;
  childName: string;
  firstGuardianName: string;
  name: string;
  email: string;
}

export interface GuardianInvitation extends SecondGuardian {
  id: string;
  status: InvitationStatus;
}

export interface PublishedConsentText extends ConsentText {
  publishedOn: CalendarDate;
  /** The number of active children with a standing consent to this version. */
  childCount: number;
}

const PHONE_MESSAGE = 'Enter one phone number with its area code, like 212 555 0100';

/** Stored as typed. May be empty. */
const phone = text(60).test(
  'phone',
  PHONE_MESSAGE,
  (value: string | undefined) => !value || parsePhoneNumber(value) !== null,
);

const childFields = {
  name: singleLine(80, 'Enter your child’s name'),
  birthDate: calendarDate(),
  emergencyPhone: phone.required(PHONE_MESSAGE),
};

/** The version of the text that the guardian was shown. Sending it is the consent. */
const consentVersion = checkedString(Boolean, 'Tick the box to give your consent');

export const familiesContract = {
  getFamily: {
    access: 'account',
    input: object({}),
    output: declareOutput<Family>(),
    offlineDays: 28,
  },
  addAthlete: {
    access: 'account',
    input: object({ ...childFields, consentVersion }),
    output: declareOutput<{ id: string }>(),
    refusals: ['consentOutdated'],
  },
  updateAthlete: {
    access: 'account',
    input: object({ athleteId: id(), ...childFields }),
    output: NO_OUTPUT,
  },
  /** For the first guardian. Leaves only anonymous attendance. */
  deleteAthlete: {
    access: 'account',
    input: object({ athleteId: id() }),
    output: NO_OUTPUT,
  },
  /** The caller's own. An empty string removes it. */
  setEmergencyPhone: {
    access: 'account',
    input: object({ emergencyPhone: phone }),
    output: NO_OUTPUT,
  },
  giveConsent: {
    access: 'account',
    input: object({ athleteId: id(), consentVersion }),
    output: NO_OUTPUT,
    refusals: ['consentOutdated', 'athleteInactive'],
  },
  withdrawConsent: {
    access: 'account',
    input: object({ athleteId: id() }),
    output: NO_OUTPUT,
  },
  proposeGuardian: {
    access: 'account',
    input: object({ athleteId: id(), name: singleLine(60, 'Enter their name'), email: email() }),
    output: declareOutput<{ invitationId: string }>(),
    refusals: ['athleteInactive', 'guardianLimit'],
  },
  listSecondGuardians: {
    access: 'admin',
    input: object({}),
    output: declareOutput<{ invitations: GuardianInvitation[]; guardians: SecondGuardian[] }>(),
  },
  confirmGuardian: {
    access: 'admin',
    input: object({ invitationId: id() }),
    output: NO_OUTPUT,
    refusals: ['alreadyGuardian'],
  },
  acceptGuardianship: {
    access: 'account',
    input: object({
      invitationId: id(),
      consentVersion,
      /** Becomes the child's if the first guardian leaves the club. */
      emergencyPhone: childFields.emergencyPhone,
    }),
    output: NO_OUTPUT,
    refusals: ['consentOutdated'],
  },
  declineGuardianship: {
    access: 'account',
    input: object({ invitationId: id() }),
    output: NO_OUTPUT,
  },
  /** For the first guardian or an admin. Removes a child's second guardian at any stage. */
  revokeGuardian: {
    access: 'account',
    input: object({ athleteId: id() }),
    output: NO_OUTPUT,
  },
  listConsentTexts: {
    access: 'admin',
    input: object({}),
    output: declareOutput<{ texts: PublishedConsentText[] }>(),
  },
  publishConsentText: {
    access: 'admin',
    input: object({ body: text(10_000).required('Enter the consent text') }),
    output: declareOutput<{ version: string }>(),
  },
  exportConsents: {
    access: 'admin',
    input: object({}),
    output: declareOutput<ExportedFile>(),
  },
} as const satisfies FeatureContract;
