import type { Child, ConsentText, Family } from '@runclub/contract/features/families';
import type { ComponentType, ReactNode } from 'react';
import type { QueryState } from '../../ui/query-status';
import { FamilyFallback } from './family-fallback';

export interface ChildProps {
  child: Child;
  consentText: ConsentText;
  query: QueryState;
}

interface ChildLoaderProps {
  query: QueryState<Family>;
  athleteId: string;
  content: ComponentType<ChildProps>;
}

/** Shows `content` for one of the user's children, or else the loading, error or missing state. */
export function ChildLoader({ query, athleteId, content: Content }: ChildLoaderProps): ReactNode {
  const family = query.data;
  const child = family?.children.find(({ id }) => id === athleteId);
  return family && child ? (
    <Content child={child} consentText={family.consentText} query={query} />
  ) : (
    <FamilyFallback query={query} message="This athlete is not in your family." />
  );
}
