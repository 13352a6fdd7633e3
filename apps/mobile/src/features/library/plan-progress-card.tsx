import type { TrainingPlan } from '@runclub/contract/features/library';
import { formatDate } from '@runclub/domain/date-format';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, space } from '../../ui/theme';
import type { AthleteProgress } from './use-family-progress';

const MAX_WEEKS_PER_ROW = 13;
const MIN_WEEKS_PER_ROW = 6;

interface PlanProgressCardProps {
  plan: TrainingPlan;
  progress: AthleteProgress;
}

/** A column for each week, with a cell for each session. */
function WeekTicks({ plan: { weeks }, progress }: PlanProgressCardProps): ReactNode {
  const styles = useStyles();
  const columnCount = Math.max(MIN_WEEKS_PER_ROW, Math.min(MAX_WEEKS_PER_ROW, weeks.length));
  return (
    <Row
      accessible
      role="img"
      aria-label="Sessions done by week"
      wrap
      gap="none"
      align="flex-start"
      style={styles.grid}
    >
      {weeks.map(({ sessions }, weekIndex) => (
        <Column
          key={weekIndex}
          gap="xs"
          style={[styles.week, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          <Text variant="badge" color="muted" align="center" maxFontSizeMultiplier={1}>
            {weekIndex + 1}
          </Text>
          {sessions.map(({ id }) => {
            const isDone = progress.doneSessionIds.includes(id);
            return (
              <View
                key={id}
                style={[
                  styles.cell,
                  isDone && styles.done,
                  id === progress.nextSession?.id && styles.next,
                ]}
              >
                {isDone && <Icon source={Check} color="card" size={14} />}
              </View>
            );
          })}
        </Column>
      ))}
    </Row>
  );
}

export function PlanProgressCard({ plan, progress }: PlanProgressCardProps): ReactNode {
  const { doneSessionIds, sessionCount, nextSession, startedOn } = progress;
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="hero" tabular>
          {doneSessionIds.length}
          <Text variant="row" color="muted">
            {' '}
            of {sessionCount} done
          </Text>
        </Text>
        {!nextSession && <Badge tone="success" label="Plan finished" />}
      </Row>
      <WeekTicks plan={plan} progress={progress} />
      <Text variant="detail" color="muted">
        Started {formatDate(startedOn)}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { rowGap: space.md, marginRight: -space.xs },
  week: { paddingRight: space.xs },
  cell: {
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.xs,
    backgroundColor: colors.mutedTint,
  },
  done: { backgroundColor: colors.success },
  next: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
