import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { Meter } from '../../ui/meter';
import { Text } from '../../ui/text';
import type { AthleteProgress } from './use-family-progress';

export function ProgressMeter({ progress }: { progress: AthleteProgress }): ReactNode {
  const { athlete, doneSessionIds, sessionCount, nextSession } = progress;
  const status = nextSession ? `${doneSessionIds.length} of ${sessionCount} done` : 'Finished';
  return (
    <Column gap="xs">
      <Meter
        label="Sessions done"
        tone="success"
        value={doneSessionIds.length}
        max={sessionCount}
      />
      <Text variant="detail" color="muted">
        {athlete.kind === 'self' ? status : `${athlete.name} · ${status}`}
      </Text>
    </Column>
  );
}
