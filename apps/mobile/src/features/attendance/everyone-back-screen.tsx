import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { Roster, RosterEntry } from '@runclub/contract/features/attendance';
import type { Program } from '@runclub/domain/practice';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { AthleteList } from './athlete-list';
import { RosterRow } from './athlete-row';
import { HeadCount, PracticeCaption } from './head-count';
import { type LiveRoster, useQueueChange, useRoster } from './use-roster';

const REGROUP_DELAY_MS = 1000;

const TEXTS = {
  adult: {
    countLabel: 'back',
    doneTitle: 'Back',
    hint: 'Tap each runner as they come back.',
    complete: 'Everyone is back.',
  },
  youth: {
    countLabel: 'signed out',
    doneTitle: 'Signed out',
    hint: 'Tap each child at pick-up. Their guardians are told.',
    complete: 'Every child is signed out.',
  },
} satisfies Record<Program, object>;

/** Lags behind the taps, so that a double tap cannot hit the next athlete as the rows move up. */
function useSettledCheckOutIds(entries: RosterEntry[]): Set<string> {
  const [settledEntries, setSettledEntries] = useState(entries);
  useEffect(() => {
    const timeout = setTimeout(() => setSettledEntries(entries), REGROUP_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [entries]);
  return new Set(
    settledEntries.filter((entry) => entry.isCheckedOut).map((entry) => entry.athleteId),
  );
}

function CheckOutList({ query, roster, isPending }: LiveRoster & { roster: Roster }): ReactNode {
  const { practice, entries } = roster;
  const navigation = useNavigation();
  const queueChange = useQueueChange(practice.id);
  const settledIds = useSettledCheckOutIds(entries);

  const markCheckOut = useCallback(
    (athleteId: string, checkedOut: boolean) => queueChange('checkOut', { athleteId, checkedOut }),
    [queueChange],
  );

  function renderRow(entry: RosterEntry): ReactNode {
    return (
      <RosterRow
        key={entry.athleteId}
        isCheckOut
        entry={entry}
        isChecked={entry.isCheckedOut}
        isPending={isPending(entry.athleteId)}
        onChange={markCheckOut}
      />
    );
  }

  const texts = TEXTS[practice.program];
  const attendees = entries.filter(({ status }) => status === 'attended');
  const checkedOutCount = attendees.filter(({ isCheckedOut }) => isCheckedOut).length;
  const stillOut = attendees.filter(({ athleteId }) => !settledIds.has(athleteId));
  const checkedOut = attendees.filter(({ athleteId }) => settledIds.has(athleteId));

  if (attendees.length === 0) {
    return (
      <Screen query={query}>
        <EmptyState
          icon={ListChecks}
          message="Nobody is checked in yet. This list shows who came and is still out."
          action={{
            label: 'Open the roster',
            onPress: () =>
              navigation.navigate('Session', { practiceId: practice.id }, { pop: true }),
          }}
        />
      </Screen>
    );
  }
  return (
    <AthleteList
      query={query}
      renderRow={renderRow}
      sections={[
        { title: `${attendees.length - checkedOutCount} still out`, athletes: stillOut },
        { title: texts.doneTitle, athletes: checkedOut },
      ]}
    >
      <PracticeCaption practice={practice} />
      <HeadCount count={checkedOutCount} total={attendees.length} label={texts.countLabel} />
      {stillOut.length === 0 ? (
        <Banner tone="success" icon={CircleCheck} message={texts.complete} />
      ) : (
        <Text variant="detail" color="muted">
          {texts.hint}
        </Text>
      )}
    </AthleteList>
  );
}

export function EveryoneBackScreen({
  route,
}: StaticScreenProps<{ practiceId: string }>): ReactNode {
  const { query, roster, isPending } = useRoster(route.params.practiceId);
  return roster ? (
    <CheckOutList query={query} roster={roster} isPending={isPending} />
  ) : (
    <Screen query={query} />
  );
}
