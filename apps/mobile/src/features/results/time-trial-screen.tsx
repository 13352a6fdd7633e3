import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { Roster } from '@runclub/contract/features/attendance';
import { formatDay } from '@runclub/domain/date-format';
import { formatCount } from '@runclub/domain/text';
import Timer from 'lucide-react-native/icons/timer';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useToday } from '../../backend/use-club-clock';
import { useDevice } from '../../device/device';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { CheckboxRow } from '../../ui/checkbox';
import { useDialog } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import type { QueryState } from '../../ui/query-status';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useRoster } from '../attendance/use-roster';
import { DistanceChips, TIME_ENTRY_HINT } from './race-time-fields';
import { TimeTrialRow } from './time-trial-row';
import { useTimeTrial } from './use-time-trial';

function TimeTrialForm({ roster, query }: { roster: Roster; query: QueryState }): ReactNode {
  const { practice } = roster;
  const { showToast } = useDevice();
  const dialog = useDialog();
  const timeTrial = useTimeTrial(practice.id, roster.entries);
  const [updatePaces, setUpdatePaces] = useState(false);
  const inputs = useRef<(TextInput | null)[]>([]);
  const { entries } = timeTrial;
  const timedCount = entries.filter(({ timeSec, error }) => timeSec !== null && !error).length;
  const changeCount = entries.filter((entry) => entry.isChanged).length;

  async function confirmDiscard(): Promise<void> {
    const title = `Discard ${formatCount(changeCount, 'unsaved time')}?`;
    if (await dialog.confirm({ title, confirmLabel: 'Discard' })) timeTrial.discardChanges();
  }

  function submitTimes(): void {
    const invalidEntry = entries.find((entry) => entry.error !== null);
    if (invalidEntry) {
      showToast({ kind: 'error', message: `${invalidEntry.name}: ${invalidEntry.error}` });
      inputs.current[entries.indexOf(invalidEntry)]?.focus();
    } else {
      timeTrial.saveChanges({ updatePaces });
    }
  }

  return (
    <Screen
      query={query}
      footer={
        <>
          {changeCount > 0 && (
            <Text variant="detail" color="warning" align="center">
              {formatCount(changeCount, 'time')} not saved yet, kept on this device
            </Text>
          )}
          <Button
            label="Save times"
            variant="primary"
            onPress={submitTimes}
            isBusy={timeTrial.isSaving}
          />
        </>
      }
    >
      <Column gap="xs">
        <Text variant="label" color="muted">
          {practice.title} · {formatDay(practice.date)}
        </Text>
        <Text variant="title" role="heading" tabular>
          {timedCount} of {entries.length} timed
        </Text>
      </Column>
      <DistanceChips value={timeTrial.distance} onChange={timeTrial.setDistance} />
      {entries.some((entry) => entry.hasNewDistance) && (
        <Banner tone="warning" message="Saving moves all of these times to this distance." />
      )}
      <Text variant="detail" color="muted">
        {TIME_ENTRY_HINT} Leave a row empty for no result.
      </Text>
      <ListCard>
        {entries.map((entry, index) => (
          <TimeTrialRow
            key={entry.athleteId}
            entry={entry}
            inputRef={(input) => {
              inputs.current[index] = input;
            }}
            onChangeText={(text) => timeTrial.setText(entry.athleteId, text)}
            onNext={() => inputs.current[index + 1]?.focus()}
          />
        ))}
      </ListCard>
      <CheckboxRow
        label="Update paces from these times"
        isChecked={updatePaces}
        onChange={setUpdatePaces}
      />
      {changeCount > 0 && (
        <Button label="Discard changes" variant="plain" onPress={confirmDiscard} />
      )}
    </Screen>
  );
}

export function TimeTrialScreen({ route }: StaticScreenProps<{ practiceId: string }>): ReactNode {
  const { practiceId } = route.params;
  const navigation = useNavigation();
  const today = useToday();
  const { query, roster } = useRoster(practiceId);

  if (!roster) return <Screen query={query} skeletonHeights={[56, 72, 320]} />;
  if (roster.practice.date > today) {
    return (
      <Screen>
        <EmptyState icon={Timer} message="Come back on the day of the practice to enter times." />
      </Screen>
    );
  }
  if (roster.entries.length === 0) {
    return (
      <Screen query={query}>
        <EmptyState
          icon={UsersRound}
          message="Nobody is on this roster yet. Add the runners as walk-ins first."
          action={{
            label: 'Open the roster',
            onPress: () => navigation.navigate('Session', { practiceId }),
          }}
        />
      </Screen>
    );
  }
  return <TimeTrialForm key={practiceId} roster={roster} query={query} />;
}
