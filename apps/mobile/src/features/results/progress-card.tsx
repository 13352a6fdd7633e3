import type { RaceResult } from '@runclub/contract/features/results';
import { formatDuration } from '@runclub/domain/duration';
import { formatImprovement, getImprovementSec } from '@runclub/domain/records';
import { formatCount } from '@runclub/domain/text';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { TimeChart } from '../../ui/chart';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

/** `results` are oldest first. */
export function ProgressCard({ results }: { results: RaceResult[] }): ReactNode {
  const [first, latest] = [results[0], results.at(-1)];
  if (!first || !latest) return null;
  const improvementSec = getImprovementSec(first, latest);

  return (
    <Card>
      <Column gap="xs">
        <Text variant="label" color="muted">
          Latest 5K equivalent
        </Text>
        <Text variant="hero" tabular>
          {formatDuration(latest.fiveKSec)}
        </Text>
        {results.length > 1 && (
          <Text variant="label" color={improvementSec > 0 ? 'success' : 'muted'}>
            {formatImprovement(improvementSec)} since the first result
          </Text>
        )}
      </Column>
      <TimeChart
        label={`Progress chart of ${formatCount(results.length, 'result')}`}
        points={results.map(({ date, fiveKSec }) => ({ date, value: fiveKSec }))}
      />
    </Card>
  );
}
