import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ModerationRow } from '../moderation/moderation-row';

export function CoachTools(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <ListCard>
        <ListRow
          icon={CalendarPlus}
          title="New practice"
          subtitle="One date or a weekly series"
          onPress={() => navigation.navigate('NewPractice')}
        />
        <ListRow
          icon={Activity}
          title="Workouts"
          subtitle="Build and assign the week"
          onPress={() => navigation.navigate('WorkoutPlanner')}
        />
        <ListRow
          icon={Dumbbell}
          title="Library"
          subtitle="Routines and training plans"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Training', params: { view: 'library' } })
          }
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon={Timer}
          title="Results"
          subtitle="Race times and time trials"
          onPress={() => navigation.navigate('EnterResults')}
        />
        <ListRow
          icon={ChartColumn}
          title="Reports"
          subtitle="Attendance, PRs and progress"
          onPress={() => navigation.navigate('Reports')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon={Megaphone}
          title="Announcement"
          subtitle="Tell the whole club"
          onPress={() => navigation.navigate('NewAnnouncement')}
        />
        <ModerationRow />
      </ListCard>
    </Screen>
  );
}
