import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Tag from 'lucide-react-native/icons/tag';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';

export function AdminTools(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <ListCard>
        <ListRow
          icon={UsersRound}
          title="Members"
          subtitle="Roles, memberships and invitations"
          onPress={() => navigation.navigate('Members')}
        />
        <ListRow
          icon={FileUp}
          title="Import members"
          subtitle="From a spreadsheet"
          onPress={() => navigation.navigate('ImportRoster')}
        />
        <ListRow
          icon={UserRoundCheck}
          title="Guardians"
          subtitle="Confirm a child’s second guardian"
          onPress={() => navigation.navigate('GuardianRequests')}
        />
        <ListRow
          icon={ScrollText}
          title="Change log"
          subtitle="Who changed what"
          onPress={() => navigation.navigate('AdminLog')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon={Flag}
          title="Club details"
          subtitle="Name and contact address"
          onPress={() => navigation.navigate('ClubDetails')}
        />
        <ListRow
          icon={Tag}
          title="Prices"
          subtitle="Plans and currency"
          onPress={() => navigation.navigate('Prices')}
        />
        <ListRow
          icon={FileCheck}
          title="Consent"
          subtitle="The text and its records"
          onPress={() => navigation.navigate('Consent')}
        />
      </ListCard>
    </Screen>
  );
}
