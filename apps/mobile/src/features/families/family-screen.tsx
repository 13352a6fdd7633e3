import { StackActions, useNavigation } from '@react-navigation/native';
import type { Child } from '@runclub/contract/features/families';
import { formatRelativeDay } from '@runclub/domain/date-format';
import { getAge } from '@runclub/domain/family';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileCheck from 'lucide-react-native/icons/file-check';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useToday } from '../../backend/use-club-clock';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useTrainingAthletes } from '../athletes/athlete-switcher';
import { FamilyBanners } from './family-prompts';

function AthleteRow({
  athlete: { id, name },
  ...rowProps
}: Pick<ListRowProps, 'subtitle' | 'trailing'> & {
  athlete: Pick<Child, 'id' | 'name'>;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      leading={<Avatar name={name} />}
      title={name}
      onPress={() => navigation.navigate('AthleteHistory', { athleteId: id })}
    />
  );
}

function NextPracticeRow({ athleteId }: { athleteId: string }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const practice = useBackendQuery('schedule', {}).data?.practices.find(
    ({ date, bookedAthleteIds }) => date >= today && bookedAthleteIds.includes(athleteId),
  );
  return practice ? (
    <ListRow
      icon={CalendarCheck}
      title={practice.title}
      subtitle={`Booked · ${formatRelativeDay(practice.date, today)}, ${practice.time}`}
      onPress={() => navigation.navigate('Practice', { practiceId: practice.id })}
    />
  ) : (
    <ListRow
      icon={CalendarPlus}
      title="Book a practice"
      onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Schedule' }))}
    />
  );
}

function ChildCard({ child }: { child: Child }): ReactNode {
  const navigation = useNavigation();
  const age = getAge(child.birthDate, useToday());
  const isActive = child.consent.status !== 'withdrawn';
  return (
    <ListCard>
      <AthleteRow
        athlete={child}
        subtitle={`Age ${age} · Records and history`}
        trailing={isActive ? undefined : <Badge label="Inactive" />}
      />
      {isActive && <NextPracticeRow athleteId={child.id} />}
      <ListRow
        icon={FileCheck}
        title="Details and consent"
        onPress={() => navigation.navigate('Child', { athleteId: child.id })}
      />
    </ListCard>
  );
}

export function FamilyScreen(): ReactNode {
  const navigation = useNavigation();
  const ownAthlete = useTrainingAthletes().find(({ kind }) => kind === 'self');
  const query = useBackendQuery('getFamily', {});
  const family = query.data;

  return (
    <Screen
      query={query}
      skeletonHeights={[120, 120]}
      footer={
        <Button
          label="Add youth athlete"
          icon={Plus}
          variant="primary"
          onPress={() => navigation.navigate('AddChild')}
        />
      }
    >
      {family && <FamilyBanners family={family} />}
      {family && ownAthlete && (
        <ListCard>
          <AthleteRow athlete={ownAthlete} subtitle="You · Records and history" />
        </ListCard>
      )}
      {family?.children.map((child) => (
        <ChildCard key={child.id} child={child} />
      ))}
      {family?.children.length === 0 && (
        <EmptyState
          icon={UsersRound}
          message="Add a child to book youth practices for them. Only you and the coaches will see their details."
        />
      )}
    </Screen>
  );
}
