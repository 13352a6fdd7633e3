import { useNavigation } from '@react-navigation/native';
import type { LibraryItem, Routine, TrainingPlan } from '@runclub/contract/features/library';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatPlanSize, formatRoutineSize } from './item-text';
import { ProgressMeter } from './progress-meter';
import { useFamilyProgress } from './use-family-progress';

interface ItemCardProps extends PropsWithChildren {
  item: LibraryItem;
  sizeText: string;
  onPress: () => void;
}

function ItemCard({ item, sizeText, onPress, children }: ItemCardProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={{ borderRadius: radius.card }}>
      <Card gap="sm">
        <Row>
          <Column fill>
            <Text variant="section">{item.title}</Text>
            <Text variant="label" color="accent">
              {sizeText}
            </Text>
          </Column>
          <Icon source={ChevronRight} />
        </Row>
        {item.body ? (
          <Text variant="detail" color="muted" numberOfLines={2}>
            {item.body}
          </Text>
        ) : null}
        {children}
      </Card>
    </Touchable>
  );
}

export function RoutineCard({ routine }: { routine: Routine }): ReactNode {
  const navigation = useNavigation();
  return (
    <ItemCard
      item={routine}
      sizeText={formatRoutineSize(routine)}
      onPress={() => navigation.navigate('Routine', { itemId: routine.id })}
    />
  );
}

export function PlanCard({ plan }: { plan: TrainingPlan }): ReactNode {
  const navigation = useNavigation();
  const familyProgress = useFamilyProgress()?.filter(({ itemId }) => itemId === plan.id);
  return (
    <ItemCard
      item={plan}
      sizeText={formatPlanSize(plan)}
      onPress={() => navigation.navigate('TrainingPlan', { itemId: plan.id })}
    >
      {familyProgress?.map((progress) => (
        <ProgressMeter key={progress.athleteId} progress={progress} />
      ))}
    </ItemCard>
  );
}
