import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { AthleteHistory } from '@runclub/contract/features/results';
import { formatCount } from '@runclub/domain/text';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { AthleteHeading } from '../athletes/athlete-heading';
import { AttendanceSection, RecordsSection, ResultsSection } from './history-sections';
import { ProgressCard } from './progress-card';
import { describePaceTime } from './result-text';

function HistoryContent({ history }: { history: AthleteHistory }): ReactNode {
  const navigation = useNavigation();
  const { athlete, attendedCount, progress } = history;
  const hasResults = progress.length > 0;

  return (
    <>
      <AthleteHeading
        name={athlete.name}
        detail={`${formatCount(attendedCount, 'practice')} · ${formatCount(progress.length, 'result')}`}
      />
      {hasResults ? (
        <ProgressCard results={progress} />
      ) : (
        <EmptyState icon={Trophy} message="No results yet. Add a race to see PRs and progress." />
      )}
      {athlete.active && (
        <ListCard>
          <ListRow
            icon={Timer}
            title="Race time"
            subtitle={describePaceTime(athlete.raceTime)}
            onPress={() => navigation.navigate('RaceTime', { athleteId: athlete.id })}
          />
        </ListCard>
      )}
      {hasResults && <RecordsSection history={history} />}
      {hasResults && <ResultsSection history={history} />}
      <AttendanceSection history={history} />
    </>
  );
}

export function AthleteHistoryScreen({
  route,
}: StaticScreenProps<{ athleteId: string }>): ReactNode {
  const { athleteId } = route.params;
  const navigation = useNavigation();
  const query = useBackendQuery('athleteHistory', { athleteId });

  return (
    <Screen
      query={query}
      skeletonHeights={[48, 320, 64, 192]}
      footer={
        query.data?.athlete.active && (
          <Button
            label="Add result"
            icon={Plus}
            variant="primary"
            onPress={() => navigation.navigate('NewResult', { athleteId })}
          />
        )
      }
    >
      {query.data && <HistoryContent history={query.data} />}
    </Screen>
  );
}
