import type { ClubAthlete, Roster } from '@runclub/contract/features/attendance';
import { sortByName } from '@runclub/domain/name-order';
import { ATHLETE_KIND_BY_PROGRAM } from '@runclub/domain/practice';
import { matchesSearch } from '@runclub/domain/text';
import Search from 'lucide-react-native/icons/search';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode, useCallback, useState } from 'react';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { QueryStatus } from '../../ui/query-status';
import { Screen } from '../../ui/screen';
import { SearchInput } from '../../ui/text-input';
import { AthleteList } from './athlete-list';
import { WalkInRow } from './athlete-row';
import { PracticeCaption } from './head-count';
import { LiveHeadCount, LiveRosterContext, LiveRosterRow } from './live-attendance';
import { SessionTools } from './session-tools';
import { useAthleteSearch } from './use-athlete-search';
import { type LiveRoster, useQueueChange, useRoster } from './use-roster';

/** One letter matches most of a large club, and the coach types on instead of scrolling. */
const MAX_WALK_IN_RESULTS = 50;

/** An added walk-in stays in `notBooked`, so that no other row moves under the coach's finger. */
function searchRoster(
  { practice, entries }: Roster,
  searchText: string,
  clubMatches: ClubAthlete[],
): { booked: ClubAthlete[]; notBooked: ClubAthlete[] } {
  const matches = entries.filter(({ name }) => matchesSearch(name, searchText));
  const rosterIds = new Set(entries.map(({ athleteId }) => athleteId));
  const candidates = clubMatches
    .filter(
      ({ athleteId, kind }) =>
        kind === ATHLETE_KIND_BY_PROGRAM[practice.program] && !rosterIds.has(athleteId),
    )
    .slice(0, MAX_WALK_IN_RESULTS);
  return {
    booked: matches.filter(({ isWalkIn }) => !isWalkIn),
    notBooked: sortByName([...candidates, ...matches.filter(({ isWalkIn }) => isWalkIn)]),
  };
}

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
  /** Replaces the practice's caption. */
  picker?: ReactNode;
}

type SearchableRosterProps = CheckInListProps & Pick<LiveRoster, 'query' | 'roster'>;

/** One search finds both the booked athletes and, below them, possible walk-ins. */
function SearchableRoster({ practiceId, picker, query, roster }: SearchableRosterProps): ReactNode {
  const queueChange = useQueueChange(practiceId);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const search = useAthleteSearch(searchText, { enabled: isSearching });

  const markAttendance = useCallback(
    (athleteId: string, attended: boolean) => queueChange('checkIn', { athleteId, attended }),
    [queueChange],
  );

  if (!roster) return <Screen query={query} header={picker} skeletonHeights={[56, 66, 50, 204]} />;

  const { practice, entries } = roster;
  const rosterIds = new Set(entries.map(({ athleteId }) => athleteId));

  function renderRow(athlete: ClubAthlete): ReactNode {
    const { athleteId } = athlete;
    return rosterIds.has(athleteId) ? (
      <LiveRosterRow key={athleteId} athleteId={athleteId} onChange={markAttendance} />
    ) : (
      <WalkInRow key={athleteId} athlete={athlete} onAdd={() => markAttendance(athleteId, true)} />
    );
  }

  const { booked, notBooked } = isSearching
    ? searchRoster(roster, searchText, search.athletes)
    : { booked: entries, notBooked: [] };
  const isClubLoaded = search.query.data !== undefined;

  return (
    <AthleteList
      query={query}
      renderRow={renderRow}
      sections={[{ athletes: booked }, { title: 'Not booked', athletes: notBooked }]}
    >
      {/* A search hides the caption and the tools, to leave room for results above the keyboard. */}
      {!isSearching && (picker ?? <PracticeCaption practice={practice} />)}
      {practice.cancelled && <Banner tone="danger" message="This practice was cancelled." />}
      <LiveHeadCount />
      {!isSearching && <SessionTools practiceId={practiceId} />}
      <RosterSearch text={searchText} onChange={setSearchText} />
      {isSearching && !isClubLoaded && <QueryStatus query={search.query} />}
      {isSearching && isClubLoaded && booked.length + notBooked.length === 0 && (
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

/** All that `SearchableRoster` shows. The rows and the head count read the rest from the context. */
function listShownValues({ practiceId, picker, query, roster }: SearchableRosterProps): unknown[] {
  const { title, date, time, program, cancelled } = roster?.practice ?? {};
  const rows = roster?.entries.flatMap(({ athleteId, name, isWalkIn }) => [
    athleteId,
    name,
    isWalkIn,
  ]);
  return [practiceId, picker, query.error, title, date, time, program, cancelled, ...(rows ?? [])];
}

/** A tap, its acknowledgement and a poll each render only the changed rows and the head count. */
const MemoizedRoster = memo(SearchableRoster, (previous, next) => {
  const [before, after] = [listShownValues(previous), listShownValues(next)];
  return before.length === after.length && before.every((value, index) => value === after[index]);
});

export function CheckInList(props: CheckInListProps): ReactNode {
  const liveRoster = useRoster(props.practiceId);
  return (
    <LiveRosterContext value={liveRoster}>
      <MemoizedRoster {...props} query={liveRoster.query} roster={liveRoster.roster} />
    </LiveRosterContext>
  );
}
