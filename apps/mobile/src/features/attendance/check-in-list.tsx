import { ATHLETE_KIND_BY_PROGRAM } from '@runclub/domain/practice';
import { matchesSearch } from '@runclub/domain/text';
import Search from 'lucide-react-native/icons/search';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback, useState } from 'react';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { QueryStatus } from '../../ui/query-status';
import { SearchInput } from '../../ui/text-input';
import { AthleteList } from './athlete-list';
import { RosterRow, WalkInRow } from './athlete-row';
import { HeadCount } from './head-count';
import { SessionTools } from './session-tools';
import { useAthleteSearch } from './use-athlete-search';
import { useQueueChange, useRoster } from './use-roster';

function RosterSearch({
  text,
  onChange,
}: {
  text: string;
  onChange: (text: string) => void;
}): ReactNode {
  return (
    <Row gap="xs">
      <Column fill>
        <SearchInput
          label="Search or add a walk-in"
          value={text}
          onChangeText={onChange}
          // Only iOS has a clear button of its own.
          clearButtonMode="never"
        />
      </Column>
      {text !== '' && <IconButton icon={X} label="Clear search" onPress={() => onChange('')} />}
    </Row>
  );
}

interface CheckInListProps {
  practiceId: string;
  /** Switches to another practice. */
  picker?: ReactNode;
  footer?: ReactNode;
}

/** One search finds both the booked athletes and, below them, possible walk-ins. */
export function CheckInList({ practiceId, picker, footer }: CheckInListProps): ReactNode {
  const { query, roster, isPending } = useRoster(practiceId);
  const queueChange = useQueueChange(practiceId);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const search = useAthleteSearch(searchText, { enabled: isSearching });

  const markAttendance = useCallback(
    (athleteId: string, attended: boolean) => queueChange('checkIn', { athleteId, attended }),
    [queueChange],
  );

  if (!roster) {
    return (
      <AthleteList query={query} sections={[]}>
        {picker}
      </AthleteList>
    );
  }

  const { practice, entries } = roster;
  const rosterIds = new Set(entries.map(({ athleteId }) => athleteId));
  const rosterRows = entries
    .filter(({ name }) => !isSearching || matchesSearch(name, searchText))
    .map((entry) => (
      <RosterRow
        key={entry.athleteId}
        entry={entry}
        isChecked={entry.status === 'attended'}
        isPending={isPending(entry.athleteId)}
        onChange={markAttendance}
      />
    ));
  const walkInRows = search.athletes
    .filter(
      ({ athleteId, kind }) =>
        kind === ATHLETE_KIND_BY_PROGRAM[practice.program] && !rosterIds.has(athleteId),
    )
    .map((athlete) => (
      <WalkInRow
        key={athlete.athleteId}
        athlete={athlete}
        onAdd={() => markAttendance(athlete.athleteId, true)}
      />
    ));
  const isClubLoaded = search.query.data !== undefined;

  return (
    <AthleteList
      query={query}
      sections={[{ rows: rosterRows }, { title: 'Not booked', rows: walkInRows }]}
      footer={footer}
    >
      {/* A search hides the picker and the tools, to leave room for results above the keyboard. */}
      {!isSearching && picker}
      {practice.cancelled && <Banner tone="danger" message="This practice was cancelled." />}
      <HeadCount
        practice={practice}
        count={entries.filter(({ status }) => status === 'attended').length}
        total={entries.length}
        label="here"
      />
      {!isSearching && <SessionTools practiceId={practiceId} />}
      <RosterSearch text={searchText} onChange={setSearchText} />
      {isSearching && !isClubLoaded && <QueryStatus query={search.query} />}
      {isSearching && isClubLoaded && rosterRows.length + walkInRows.length === 0 && (
        <EmptyState
          icon={Search}
          message={`Nobody in the ${practice.program} program has that name.`}
        />
      )}
      {!isSearching && entries.length === 0 && !practice.cancelled && (
        <EmptyState
          icon={UserRoundPlus}
          message="Nobody has booked. Search by name to add a walk-in."
        />
      )}
    </AthleteList>
  );
}
