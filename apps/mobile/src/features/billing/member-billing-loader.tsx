import type { Output } from '@runclub/contract';
import type { ComponentType, ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Screen } from '../../ui/screen';

export interface MemberBillingProps {
  memberId: string;
  billing: Output<'getMemberBilling'>;
}

interface MemberBillingLoaderProps {
  memberId: string;
  Form: ComponentType<MemberBillingProps>;
}

/** Waits for fresh data, because a form keeps the values and the revision that it starts with. */
export function MemberBillingLoader({ memberId, Form }: MemberBillingLoaderProps): ReactNode {
  const query = useBackendQuery('getMemberBilling', { memberId });
  const billing = query.isFetching && !query.isFetchedAfterMount ? undefined : query.data;
  return billing ? (
    <Form memberId={memberId} billing={billing} />
  ) : (
    <Screen query={{ ...query, data: billing }} />
  );
}
