import { formatDate } from '@runclub/domain/date-format';
import { MEMBERSHIP_STATUS_LABELS, PLAN_LABELS } from '@runclub/domain/membership';
import type { MembershipTerms } from '@runclub/domain/membership-state';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import type { MemberBillingProps } from './member-billing-loader';

export const STALE_FORM_MESSAGE = 'This membership has just changed. Go back to check it.';

function describeTerms({ plan, status, renewsOn }: MembershipTerms): string {
  const summary = `${PLAN_LABELS[plan]} plan · ${MEMBERSHIP_STATUS_LABELS[status]}`;
  return renewsOn ? `${summary}\nRenewal date ${formatDate(renewsOn)}` : summary;
}

export function MemberBillingHeader({ billing }: Pick<MemberBillingProps, 'billing'>): ReactNode {
  const { memberName, membership } = billing;
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={memberName} />}
        title={memberName}
        subtitle={membership ? describeTerms(membership) : 'No membership'}
      />
    </ListCard>
  );
}
