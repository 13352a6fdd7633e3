import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { useCachedClubAthletes } from './club-athletes';
import { useOutbox, useOutboxItems } from './outbox-provider';
import { type ChangeName, getChangedAthleteId } from './roster-change';

const CHANGE_LABELS: Record<ChangeName, string> = {
  checkIn: 'The check-in',
  checkOut: 'The sign-out',
  moveToGroup: 'The group move',
  replaceGroups: 'The group suggestion',
  saveGroup: 'The group',
  removeGroup: 'The removal of a group',
};

/** A toast alone would be missed, because a change can sync while the phone is in a pocket. */
export function RefusedChanges(): ReactNode {
  const outbox = useOutbox();
  const refusedItems = useOutboxItems().filter((item) => item.refusalMessage);
  const athletes = useCachedClubAthletes();

  return refusedItems.map(({ key, change, refusalMessage }) => {
    const athlete = athletes?.find(({ athleteId }) => athleteId === getChangedAthleteId(change));
    const subject = CHANGE_LABELS[change.name] + (athlete ? ` for ${athlete.name}` : '');
    return (
      <Banner
        key={key}
        tone="danger"
        icon={CircleAlert}
        message={`${subject} wasn’t saved. ${refusalMessage}`}
        action={{ label: 'Dismiss', onPress: () => outbox.remove(key) }}
      />
    );
  });
}
