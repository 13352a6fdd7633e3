import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { Roster } from '@runclub/contract/features/attendance';
import { formatCount } from '@runclub/domain/text';
import { groupSteps } from '@runclub/domain/workout';
import Activity from 'lucide-react-native/icons/activity';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useRoster } from '../attendance/use-roster';
import { listRosterGroups } from './group-list';
import { GroupTargets } from './group-targets';
import { useGroupSuggestion } from './use-group-suggestion';

function TrackSheet({ roster }: { roster: Roster }): ReactNode {
  const navigation = useNavigation();
  const suggestGroups = useGroupSuggestion(roster);
  const { practice, workout, entries } = roster;
  const practiceId = practice.id;

  if (!workout) {
    return (
      <EmptyState
        icon={Activity}
        message="This practice has no workout yet."
        action={{
          label: 'Choose workout',
          variant: 'primary',
          onPress: () => navigation.navigate('PracticeWorkout', { practiceId }),
        }}
      />
    );
  }
  if (entries.length === 0) {
    return (
      <EmptyState icon={UsersRound} message="Target times appear once people are on the roster." />
    );
  }

  const rosterGroups = listRosterGroups(roster);
  const ungrouped = rosterGroups.find(({ id }) => id === null);
  const groups = rosterGroups.filter((group) => group !== ungrouped && group.entries.length > 0);
  if (groups.length === 0) {
    return (
      <EmptyState
        icon={UsersRound}
        message="Put the runners in pace groups to see each group’s target times."
        action={{ label: 'Suggest groups', variant: 'primary', onPress: suggestGroups }}
      />
    );
  }

  const blocks = groupSteps(workout.steps);
  return (
    <>
      <Text variant="label" color="muted">
        {practice.title} · {workout.title}
      </Text>
      {ungrouped && (
        <Banner
          tone="warning"
          message={`${formatCount(ungrouped.entries.length, 'runner')} not in a group`}
          action={{
            label: 'Arrange',
            onPress: () => navigation.navigate('Groups', { practiceId }),
          }}
        />
      )}
      {groups.map((group) => (
        <GroupTargets key={group.id} group={group} blocks={blocks} />
      ))}
    </>
  );
}

export function TrackSheetScreen({ route }: StaticScreenProps<{ practiceId: string }>): ReactNode {
  const { query, roster } = useRoster(route.params.practiceId);
  return (
    <Screen query={query} skeletonHeights={[320, 320]}>
      {roster && <TrackSheet roster={roster} />}
    </Screen>
  );
}
