import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

export function HomeLinks(): ReactNode {
  const navigation = useNavigation();
  const { club, permissions } = useAccount();

  function openTraining(view: 'workouts' | 'library'): void {
    navigation.navigate('Tabs', { screen: 'Training', params: { view } });
  }

  function openWall(): void {
    navigation.navigate('Tabs', { screen: 'Community', params: { view: 'wall' } });
  }

  return (
    <Section title={club.name}>
      <ListCard>
        <ListRow
          icon={CalendarDays}
          title="Schedule"
          onPress={() => navigation.navigate('Tabs', { screen: 'Schedule' })}
        />
        {permissions.train && (
          <ListRow icon={Activity} title="Workouts" onPress={() => openTraining('workouts')} />
        )}
        {permissions.train && (
          <ListRow icon={Dumbbell} title="Library" onPress={() => openTraining('library')} />
        )}
        {permissions.readWall && (
          <ListRow icon={MessagesSquare} title="Community" onPress={openWall} />
        )}
        <ListRow
          icon={UserRound}
          title="Profile and family"
          onPress={() => navigation.navigate('Profile')}
        />
      </ListCard>
    </Section>
  );
}
