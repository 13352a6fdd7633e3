import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { IconButton } from '../../ui/button';
import { ListRow } from '../../ui/list-row';

interface GuardianRowProps {
  name: string;
  detail: string;
  onRemove?: () => unknown;
}

export function GuardianRow({ name, detail, onRemove }: GuardianRowProps): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={detail}
      trailing={
        onRemove && (
          <IconButton
            icon={UserRoundX}
            label={`Remove ${name}`}
            color="danger"
            onPress={onRemove}
          />
        )
      }
    />
  );
}
