import type { PracticeDetail } from '@runclub/contract/features/practices';
import { occupiesSpot } from '@runclub/domain/booking';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useToday } from '../../backend/use-club-clock';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';

/** Coaches rearrange the groups on the day of the practice. */
const PRACTICE_DAY_POLL_INTERVAL_MS = 10_000;

export function MyGroup({ practice }: { practice: PracticeDetail }): ReactNode {
  const isToday = practice.date === useToday();
  const isBooked = practice.options.some(({ status }) => occupiesSpot(status));
  const { data } = useBackendQuery(
    'listMyGroups',
    { practiceId: practice.id },
    { enabled: isBooked, pollIntervalMs: isToday ? PRACTICE_DAY_POLL_INTERVAL_MS : undefined },
  );
  if (!isBooked || !data?.groups.length) return null;

  return (
    <ListCard>
      {practice.options.map(({ athleteId, name }) => {
        const group = data.groups.find((candidate) => candidate.athleteId === athleteId);
        const subtitle = practice.program === 'youth' ? `${name}’s pace group` : 'Your pace group';
        return (
          group && (
            <ListRow key={athleteId} icon={UsersRound} title={group.name} subtitle={subtitle} />
          )
        );
      })}
    </ListCard>
  );
}
