import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { MemberCounts } from '@runclub/contract/features/members';
import { MEMBER_FILTERS, type MemberFilter } from '@runclub/domain/member-filters';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { type ReactNode, useState } from 'react';
import { useBackendPages } from '../../backend/use-backend-pages';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListScreen } from '../../ui/list-screen';
import { ScrollingChips } from '../../ui/scrolling-chips';
import { Skeleton } from '../../ui/skeleton';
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

function getFilterLabel(filter: MemberFilter, counts: MemberCounts | undefined): string {
  const label = FILTER_LABELS[filter];
  return counts ? `${label} · ${counts.byFilter[filter].toLocaleString('en-US')}` : label;
}

export function MembersScreen({
  route,
}: StaticScreenProps<{ filter?: MemberFilter } | undefined>): ReactNode {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const filter = MEMBER_FILTERS.find((name) => name === route.params?.filter) ?? 'all';

  const { query, loadNextPage } = useBackendPages(
    'listMembers',
    { search, filter },
    { keepsPreviousPages: true },
  );
  const members = query.data?.pages.flatMap((page) => page.members) ?? [];
  const countsQuery = useBackendQuery('countMembers', {});
  // The counts cover the whole club, so they would mislead beside a search.
  const counts = search === '' ? countsQuery.data : undefined;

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
      skeletonHeights={[320]}
      items={members}
      onEndReached={loadNextPage}
      getKey={(member) => member.id}
      renderRow={(member) => <MemberRow member={member} />}
      header={
        <>
          <SearchInput label="Search by name or email" value={search} onChangeText={setSearch} />
          {countsQuery.isPending && <Skeleton heights={[160]} />}
          {counts && <MembersSummary counts={counts} />}
          <ScrollingChips
            label="Filter"
            options={MEMBER_FILTERS.map((value) => ({
              value,
              label: getFilterLabel(value, counts),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      footer={
        <Button
          label="Add a person"
          icon={UserRoundPlus}
          variant="primary"
          onPress={() => navigation.navigate('AddMember')}
        />
      }
    >
      {query.data && members.length === 0 && (
        <EmptyState
          icon={UserRoundSearch}
          message="Nobody on the club list matches."
          action={{ label: 'Show everyone', onPress: showEveryone }}
        />
      )}
    </ListScreen>
  );
}
