import { useNavigation } from '@react-navigation/native';
import type { AthleteHistory, RaceResult } from '@runclub/contract/features/results';
import { formatDate } from '@runclub/domain/date-format';
import { formatDuration } from '@runclub/domain/duration';
import { DISTANCE_LABELS, formatRaceTime } from '@runclub/domain/paces';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { AttendedPracticeRow } from './attended-practice-row';

const COLLAPSED_RESULT_COUNT = 4;

interface SectionProps {
  history: AthleteHistory;
}

export function RecordsSection({ history }: SectionProps): ReactNode {
  return (
    <Section title="Personal records">
      <ListCard>
        {history.records.map(({ distance, timeSec, date }) => (
          <ListRow
            key={distance}
            title={DISTANCE_LABELS[distance]}
            subtitle={formatDate(date)}
            trailing={
              <Text variant="section" tabular>
                {formatDuration(timeSec)}
              </Text>
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}

function describeResult({ date, source }: RaceResult): string {
  return source === 'coach' ? `${formatDate(date)} · by a coach` : formatDate(date);
}

export function ResultsSection({ history }: SectionProps): ReactNode {
  const navigation = useNavigation();
  const [isExpanded, setExpanded] = useState(false);
  const { athlete, progress, records } = history;
  const results = progress.slice(isExpanded ? 0 : -COLLAPSED_RESULT_COUNT).reverse();

  return (
    <Section title="Results">
      <ListCard>
        {results.map((result) => (
          <ListRow
            key={result.id}
            title={formatRaceTime(result)}
            subtitle={describeResult(result)}
            trailing={
              <Row>
                {records.some(({ id }) => id === result.id) && <Badge label="PR" tone="success" />}
                <Icon source={Pencil} size={18} />
              </Row>
            }
            onPress={() =>
              navigation.navigate('EditResult', { athleteId: athlete.id, resultId: result.id })
            }
          />
        ))}
      </ListCard>
      {results.length < progress.length && (
        <Button
          label={`Show all ${progress.length} results`}
          variant="plain"
          onPress={() => setExpanded(true)}
        />
      )}
    </Section>
  );
}

export function AttendanceSection({ history }: SectionProps): ReactNode {
  const navigation = useNavigation();
  const { athlete, attendedCount, recentPractices } = history;
  return (
    <Section title="Attended practices">
      {attendedCount === 0 ? (
        <Text color="muted">Practices show here once a coach has checked them in.</Text>
      ) : (
        <ListCard>
          {recentPractices.map((practice) => (
            <AttendedPracticeRow key={practice.id} practice={practice} />
          ))}
        </ListCard>
      )}
      {recentPractices.length < attendedCount && (
        <Button
          label={`Show all ${attendedCount} practices`}
          variant="plain"
          onPress={() => navigation.navigate('AttendedPractices', { athleteId: athlete.id })}
        />
      )}
    </Section>
  );
}
