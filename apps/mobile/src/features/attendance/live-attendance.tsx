import type { ReactNode } from 'react';
import { createRequiredContext } from '../../required-context';
import { RosterRow } from './athlete-row';
import { HeadCount } from './head-count';
import type { LiveRoster } from './use-roster';

const [LiveRosterContext, useLiveRoster] = createRequiredContext<LiveRoster>('LiveRosterContext');
export { LiveRosterContext };

export function LiveHeadCount(): ReactNode {
  const entries = useLiveRoster().roster?.entries ?? [];
  const attendees = entries.filter(({ status }) => status === 'attended');
  return <HeadCount count={attendees.length} total={entries.length} label="here" />;
}

interface LiveRosterRowProps {
  athleteId: string;
  onChange: (athleteId: string, attended: boolean) => void;
}

export function LiveRosterRow({ athleteId, onChange }: LiveRosterRowProps): ReactNode {
  const { roster, isPending } = useLiveRoster();
  const entry = roster?.entries.find((other) => other.athleteId === athleteId);
  if (!entry) return null;
  return (
    <RosterRow
      entry={entry}
      isChecked={entry.status === 'attended'}
      isPending={isPending(athleteId)}
      onChange={onChange}
    />
  );
}
