import type { Child, GuardianInvitation } from '@runclub/contract/features/families';
import { findAthlete } from './results';
import { createId, type MemoryFunctions, type Store } from './store';

const INVITING_FAMILY_CHILD = { birthDate: '2015-09-12', emergencyPhone: '212 555 0142' };

export function createFamilyFunctions(store: Store): MemoryFunctions {
  const { account } = store;
  const today = store.now.slice(0, 10);
  const children = new Map<string, Child>();
  const texts = [
    { version: '1', body: 'My child may take part.', publishedOn: '2027-01-04', childCount: 0 },
  ];
  /** Another parent has proposed the signed-in user. */
  let invitations: GuardianInvitation[] = [
    {
      id: createId(650),
      athleteId: createId(651),
      childName: 'Noor Aziz',
      firstGuardianName: 'Samir Aziz',
      name: account.displayName,
      email: account.email,
      status: 'proposed',
    },
  ];

  function addChild({ id, name, birthDate, emergencyPhone, consentVersion }, otherGuardianName) {
    const fields = { id, name, birthDate, emergencyPhone };
    account.athletes.push({ ...fields, kind: 'youth', raceTime: null, active: true });
    children.set(id, {
      ...fields,
      isPrimary: otherGuardianName === null,
      consent: { status: 'current', version: consentVersion, acceptedOn: today },
      otherGuardianName,
      invitation: null,
    });
    return { id };
  }

  return {
    getFamily: () => ({
      children: [...children.values()],
      invitations: invitations.filter(({ status }) => status === 'invited'),
      consentText: texts[0],
    }),
    addAthlete: (input) => addChild({ ...input, id: createId(660 + children.size) }, null),
    updateAthlete({ athleteId, ...fields }) {
      Object.assign(children.get(athleteId), fields);
      Object.assign(findAthlete(store, athleteId), fields);
    },
    deleteAthlete({ athleteId }) {
      children.delete(athleteId);
      account.athletes = account.athletes.filter(({ id }) => id !== athleteId);
    },
    setEmergencyPhone({ emergencyPhone }) {
      account.athletes[0].emergencyPhone = emergencyPhone || null;
    },
    giveConsent({ athleteId, consentVersion: version }) {
      children.get(athleteId).consent = { status: 'current', version, acceptedOn: today };
    },
    withdrawConsent({ athleteId }) {
      children.get(athleteId).consent.status = 'withdrawn';
    },
    proposeGuardian({ athleteId, name, email }) {
      children.get(athleteId).invitation = { name, email, status: 'proposed' };
      return { invitationId: createId(652) };
    },
    listSecondGuardians: () => ({ invitations, guardians: [] }),
    confirmGuardian() {
      invitations[0].status = 'invited';
    },
    acceptGuardianship({ consentVersion }) {
      const { athleteId: id, childName: name, firstGuardianName } = invitations.pop();
      addChild({ ...INVITING_FAMILY_CHILD, id, name, consentVersion }, firstGuardianName);
    },
    declineGuardianship() {
      invitations = [];
    },
    revokeGuardian({ athleteId }) {
      if (children.has(athleteId)) children.get(athleteId).invitation = null;
      else invitations = [];
    },
    listConsentTexts: () => ({ texts }),
    publishConsentText({ body }) {
      const version = String(texts.length + 1);
      texts.unshift({ version, body, publishedOn: today, childCount: 0 });
      for (const child of children.values()) child.consent.status = 'outdated';
      return { version };
    },
    exportConsents: () => ({
      name: `consent-records-${today}.csv`,
      mimeType: 'text/csv',
      encoding: 'utf8',
      content: ['Athlete', ...[...children.values()].map(({ name }) => name)].join('\r\n'),
    }),
  };
}
