import type { Context } from '../../context';
import { queueNotice } from '../notices/queue-notice';

/** These texts are pushed, so none of them names a child. */
const NOTICE_TEXTS = {
  invited: {
    title: 'You’re invited to be a guardian',
    body: 'Open Family to see the invitation.',
  },
  accepted: {
    title: 'Second guardian added',
    body: 'Your invitation was accepted. You can both book for your child.',
  },
  declined: {
    title: 'Invitation declined',
    body: 'The second guardian whom you proposed has declined.',
  },
  secondGuardianLeft: {
    title: 'Second guardian left',
    body: 'Your child’s second guardian has withdrawn their consent. Yours still stands.',
  },
  otherGuardianErased: {
    title: 'You are now the only guardian',
    body: 'The other guardian has left the club. Check your child’s emergency phone and bookings.',
  },
  revoked: {
    title: 'Your family has changed',
    body: 'You are no longer the second guardian of a youth athlete.',
  },
  revokedByAdmin: {
    title: 'Second guardian removed',
    body: 'An admin has removed the second guardian whom you proposed.',
  },
  consentWithdrawn: {
    title: 'Consent withdrawn',
    body: 'Your child’s first guardian has withdrawn consent, so future bookings are cancelled.',
  },
  consentTextChanged: {
    title: 'New consent text',
    body: 'Read and accept it in Family before your child’s next booking.',
  },
};

export function queueFamilyNotice(
  transaction: Context,
  event: keyof typeof NOTICE_TEXTS,
  userIds: string[],
): Promise<void> {
  return queueNotice(transaction, {
    kind: 'family',
    userIds,
    path: '/family',
    ...NOTICE_TEXTS[event],
  });
}
