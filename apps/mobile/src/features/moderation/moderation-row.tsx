import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Badge } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';

export function ModerationRow(): ReactNode {
  const navigation = useNavigation();
  const openCount = useBackendQuery('getModerationQueue', {}).data?.openCount;
  return (
    <ListRow
      icon={ShieldCheck}
      title="Moderation"
      subtitle="The Wall and chats"
      trailing={openCount ? <Badge tone="danger" label={`${openCount} to review`} /> : undefined}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}
