import { yupResolver } from '@hookform/resolvers/yup';
import { contract } from '@runclub/contract';
import type { RosterEntry } from '@runclub/contract/features/attendance';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useClubClock } from '../../backend/use-club-clock';
import { TextField } from '../../forms/fields';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useQueueChange } from '../attendance/use-roster';
import { describeGroup, type RosterGroup } from './group-list';

const nameResolver = yupResolver(contract.saveGroup.input.pick(['name']));

interface GroupSheetProps {
  practiceId: string;
  onClose: () => void;
}

/** Renames `group`, or adds a group if there is none. */
export function GroupNameSheet({
  practiceId,
  group,
  onClose,
}: GroupSheetProps & { group?: RosterGroup }): ReactNode {
  const clock = useClubClock();
  const queueChange = useQueueChange(practiceId);
  const form = useForm({ defaultValues: { name: group?.name ?? '' }, resolver: nameResolver });

  const submit = form.handleSubmit(({ name }) => {
    queueChange('saveGroup', { groupId: group?.id ?? `added-${clock.getNow().getTime()}`, name });
    onClose();
  });

  return (
    <Sheet title={group ? 'Rename group' : 'Add group'} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label="Group name"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void submit()}
      />
      <Button label="Save" variant="primary" onPress={submit} />
    </Sheet>
  );
}

export function MoveSheet({
  practiceId,
  entry: { athleteId, name },
  groups,
  onClose,
}: GroupSheetProps & { entry: RosterEntry; groups: RosterGroup[] }): ReactNode {
  const queueChange = useQueueChange(practiceId);
  const targets = groups.filter(({ id }) => id !== null);
  const currentGroup = targets.find(({ entries }) =>
    entries.some((entry) => entry.athleteId === athleteId),
  );

  function moveTo(groupId: string | null): void {
    queueChange('moveToGroup', { athleteId, groupId });
    onClose();
  }

  return (
    <Sheet title={`Move ${name}`} onClose={onClose}>
      <ListCard>
        {targets.map((group) => (
          <ListRow
            key={group.id}
            title={group.name}
            subtitle={describeGroup(group)}
            trailing={group === currentGroup ? <Icon source={Check} color="accent" /> : null}
            onPress={() => moveTo(group.id)}
          />
        ))}
      </ListCard>
      {currentGroup && (
        <Button
          label={`Take out of ${currentGroup.name}`}
          variant="plain"
          onPress={() => moveTo(null)}
        />
      )}
    </Sheet>
  );
}
