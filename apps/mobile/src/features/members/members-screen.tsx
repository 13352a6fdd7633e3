import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { MemberSummary } from '@runclub/contract/features/members';
import {
  matchesMemberFilter,
  MEMBER_FILTERS,
  type MemberFilter,
} from '@runclub/domain/member-filters';
import { matchesSearch } from '@runclub/domain/text';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { type ReactNode, useState } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useToday } from '../../backend/use-club-clock';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListScreen } from '../../ui/list-screen';
import { ScrollingChips } from '../../ui/scrolling-chips';
import { SearchInput } from '../../ui/text-input';
import { MemberRow } from './member-row';
import { MembersSummary } from './members-summary';

const FILTER_LABELS: Record<MemberFilter, string> = {
  all: 'All',
  unclaimed: 'Unclaimed',
  trialEnding: 'Trial ending',
  pastDue: 'Past due',
  coaches: 'Coaches',
};

function searchMembers(members: MemberSummary[], search: string): MemberSummary[] {
  if (search === '') return members;
  return members.filter(({ name, rosterName, displayName, email }) =>
    matchesSearch([name, rosterName, displayName, email].join(' '), search),
  );
}

export function MembersScreen({
  route,
}: StaticScreenProps<{ filter?: MemberFilter } | undefined>): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const query = useBackendQuery('listMembers', {});
  const [search, setSearch] = useState('');
  const filter = MEMBER_FILTERS.find((name) => name === route.params?.filter) ?? 'all';

  const foundMembers = searchMembers(query.data?.members ?? [], search);
  const filterMembers = (name: MemberFilter): MemberSummary[] =>
    foundMembers.filter((member) => matchesMemberFilter(member, name, today));
  const shownMembers = filterMembers(filter);

  function setFilter(name: MemberFilter): void {
    navigation.navigate('Members', { filter: name });
  }

  function showEveryone(): void {
    setSearch('');
    setFilter('all');
  }

  return (
    <ListScreen
      width="wide"
      query={query}
      skeletonHeights={[48, 200, 48, 320]}
      items={shownMembers}
      getKey={(member) => member.id}
      renderRow={(member) => <MemberRow member={member} />}
      footer={
        <Button
          label="Add a person"
          icon={UserRoundPlus}
          variant="primary"
          onPress={() => navigation.navigate('AddMember')}
        />
      }
    >
      {query.data && (
        <>
          <SearchInput label="Search by name or email" value={search} onChangeText={setSearch} />
          {search === '' && <MembersSummary members={query.data.members} />}
          <ScrollingChips
            label="Filter"
            options={MEMBER_FILTERS.map((name) => ({
              value: name,
              label: `${FILTER_LABELS[name]} · ${filterMembers(name).length}`,
            }))}
            value={filter}
            onChange={setFilter}
          />
          {shownMembers.length === 0 && (
            <EmptyState
              icon={UserRoundSearch}
              message="Nobody on the club list matches."
              action={{ label: 'Show everyone', onPress: showEveryone }}
            />
          )}
        </>
      )}
    </ListScreen>
  );
}
