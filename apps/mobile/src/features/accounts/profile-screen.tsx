import { useNavigation } from '@react-navigation/native';
import type { PaceUnit } from '@runclub/domain/paces';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useAccount, useSession } from '../../backend/session';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { Avatar } from '../../ui/avatar';
import { ListCard } from '../../ui/card';
import { Chips } from '../../ui/chips';
import { useDialog } from '../../ui/dialog';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { listOptions } from '../../ui/option';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

const UNIT_OPTIONS = listOptions<PaceUnit>({ km: 'Kilometers', mile: 'Miles' });

function SignOutRow(): ReactNode {
  const dialog = useDialog();
  const { signOut } = useSession();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Sign out?',
      message:
        'This removes the club’s data from this device. You can sign in again with a new code.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut();
  }

  return <ListRow icon={LogOut} title="Sign out" onPress={confirmSignOut} trailing={null} />;
}

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const update = useBackendMutation('updateProfile');

  return (
    <Screen>
      <Row gap="lg">
        <Avatar name={account.displayName} isLarge />
        <Column fill>
          <Text variant="section">{account.displayName}</Text>
          <Text variant="detail" color="muted">
            {account.email}
          </Text>
        </Column>
      </Row>
      <ListCard>
        <ListRow
          icon={UserRound}
          title="Display name"
          subtitle={account.displayName}
          onPress={() => navigation.navigate('EditName')}
        />
      </ListCard>
      <Section title="Show paces in">
        <Chips
          label="Show paces in"
          options={UNIT_OPTIONS}
          value={account.paceUnit}
          onChange={(paceUnit) => update.mutate({ paceUnit })}
        />
      </Section>
      <Section title="Account">
        <ListCard>
          <SignOutRow />
        </ListCard>
      </Section>
    </Screen>
  );
}
