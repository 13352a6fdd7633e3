import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { PROMOTION_CUTOFF_HOURS } from '@runclub/domain/waitlist';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function WaitlistScreen({ route }: StaticScreenProps<{ practiceId: string }>): ReactNode {
  const { practiceId } = route.params;
  const navigation = useNavigation();
  const query = useBackendQuery('listWaitlist', { practiceId });
  const entries = query.data?.entries ?? [];

  if (entries.length === 0) {
    return (
      <Screen query={query}>
        {query.data && (
          <EmptyState
            icon={Hourglass}
            message="Nobody is waiting for this practice."
            action={{
              label: 'Open the roster',
              onPress: () => navigation.navigate('Session', { practiceId }),
            }}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      query={query}
      footer={
        <Button
          label="Add spots"
          variant="primary"
          onPress={() => navigation.navigate('EditPractice', { practiceId })}
        />
      }
    >
      <Column gap="xs">
        <Text variant="hero" role="heading">
          {entries.length} waiting
        </Text>
        <Text color="muted">
          Open spots go out in this order. Within {PROMOTION_CUTOFF_HOURS} hours of the start,
          everyone is told instead.
        </Text>
      </Column>
      <ListCard>
        {entries.map(({ athleteId, name, isEligible }, index) => (
          <ListRow
            key={athleteId}
            title={name}
            subtitle={isEligible ? undefined : 'Can’t book right now, so would be skipped'}
            leading={
              <Text variant="row" color="muted" tabular>
                {index + 1}
              </Text>
            }
          />
        ))}
      </ListCard>
    </Screen>
  );
}
