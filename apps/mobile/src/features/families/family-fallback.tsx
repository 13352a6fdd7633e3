import { StackActions, useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import type { QueryState } from '../../ui/query-status';
import { Screen } from '../../ui/screen';

interface FamilyFallbackProps {
  query: QueryState;
  /** Shown if the family has loaded without the child or invitation that the screen is for. */
  message: string;
}

export function FamilyFallback({ query, message }: FamilyFallbackProps): ReactNode {
  const navigation = useNavigation();
  const action = {
    label: 'Open Family',
    onPress: () => navigation.dispatch(StackActions.popTo('Family')),
  };
  return (
    <Screen query={query}>
      {query.data !== undefined && (
        <EmptyState icon={UsersRound} message={message} action={action} />
      )}
    </Screen>
  );
}
