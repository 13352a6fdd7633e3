import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { addDays } from '@runclub/domain/calendar';
import { formatRelativeDay } from '@runclub/domain/date-format';
import Search from 'lucide-react-native/icons/search';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useToday } from '../../backend/use-club-clock';
import { Avatar } from '../../ui/avatar';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { Text } from '../../ui/text';
import { SearchInput } from '../../ui/text-input';
import { parseView, ViewSwitcher } from '../../ui/view-switcher';
import { useAthleteSearch } from '../attendance/use-athlete-search';

const VIEW_LABELS = { athlete: 'One athlete', practice: 'Time trial' };

function AthletePicker(): ReactNode {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const { query, athletes } = useAthleteSearch(searchText);

  return (
    <ListScreen
      query={query}
      header={
        <SearchInput label="Search athletes" value={searchText} onChangeText={setSearchText} />
      }
      items={athletes}
      getKey={(athlete) => athlete.athleteId}
      renderRow={({ athleteId, name, kind }) => (
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={kind === 'youth' ? 'Youth' : undefined}
          onPress={() => navigation.navigate('AthleteHistory', { athleteId })}
        />
      )}
    >
      {query.data !== undefined && athletes.length === 0 && (
        <EmptyState icon={Search} message="Nobody has that name. Check the spelling." />
      )}
    </ListScreen>
  );
}

function PracticePicker(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const query = useBackendQuery('listPastPractices', { before: addDays(today, 1) });
  const practices = query.data?.practices.filter((practice) => !practice.cancelled);

  return (
    <ListScreen
      query={query}
      header={<Text color="muted">Choose a practice, then enter the times down its roster.</Text>}
      items={practices ?? []}
      getKey={(practice) => practice.id}
      renderRow={({ id, title, date, time }) => (
        <ListRow
          title={title}
          subtitle={`${formatRelativeDay(date, today)} · ${time}`}
          onPress={() => navigation.navigate('TimeTrial', { practiceId: id })}
        />
      )}
    >
      {practices?.length === 0 && (
        <EmptyState icon={Timer} message="A practice shows here from the day it takes place." />
      )}
    </ListScreen>
  );
}

export function EnterResultsScreen({
  route,
}: StaticScreenProps<{ view?: keyof typeof VIEW_LABELS } | undefined>): ReactNode {
  const view = parseView(VIEW_LABELS, route.params?.view);
  return (
    <>
      <ViewSwitcher labels={VIEW_LABELS} view={view} />
      {view === 'athlete' ? <AthletePicker /> : <PracticePicker />}
    </>
  );
}
