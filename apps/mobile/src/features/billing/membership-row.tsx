import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { StatusBadge } from './status-badge';

export function MembershipRow(): ReactNode {
  const navigation = useNavigation();
  const { membership } = useAccount();
  return (
    <ListRow
      icon={CreditCard}
      title="Membership"
      onPress={() => navigation.navigate('Membership')}
      trailing={
        <Row gap="xs">
          {membership && <StatusBadge status={membership.status} />}
          <Icon source={ChevronRight} />
        </Row>
      }
    />
  );
}
