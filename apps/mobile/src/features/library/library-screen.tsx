import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import type { Library, Routine, TrainingPlan } from '@runclub/contract/features/library';
import type { LibraryCategory } from '@runclub/domain/library';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { CATEGORY_ICONS, CATEGORY_OPTIONS, CategoryTabs } from './category-tabs';
import { PlanCard, RoutineCard } from './item-cards';

const EMPTY_MESSAGES: Record<LibraryCategory, string> = {
  strength: 'The coaches haven’t added a strength routine yet.',
  mobility: 'The coaches haven’t added a mobility session yet.',
  plan: 'The coaches haven’t added a training plan yet.',
};

function StarterSetOffer(): ReactNode {
  const addition = useBackendMutation('addStarterSet', { successMessage: 'Starter set added' });
  return (
    <Card>
      <Text variant="row" role="heading">
        Start with a full library
      </Text>
      <Text color="muted">
        Four strength routines, three mobility sessions and plans for a first 5K, a 10K and a half
        marathon. An AI model wrote them, so check each one. You can edit or archive any.
      </Text>
      <Button
        label="Add starter set"
        isBusy={addition.isPending}
        onPress={() => addition.mutate({})}
      />
    </Card>
  );
}

function NewItemButton({ category }: { category: LibraryCategory }): ReactNode {
  const navigation = useNavigation();
  const action =
    category === 'plan'
      ? { label: 'New plan', onPress: () => navigation.navigate('NewTrainingPlan') }
      : { label: 'New routine', onPress: () => navigation.navigate('NewRoutine', { category }) };
  return <Button {...action} variant="primary" icon={Plus} />;
}

function listItems(
  { routines, plans }: Library,
  category: LibraryCategory,
): (Routine | TrainingPlan)[] {
  return category === 'plan' ? plans : routines.filter((routine) => routine.category === category);
}

function renderCard(item: Routine | TrainingPlan): ReactNode {
  return 'weeks' in item ? (
    <PlanCard key={item.id} plan={item} />
  ) : (
    <RoutineCard key={item.id} routine={item} />
  );
}

/** A view of the Training tab, whose `category` param holds the selected tab. */
export function LibraryScreen(): ReactNode {
  const navigation = useNavigation();
  const params: { category?: string } | undefined = useRoute().params;
  const { permissions } = useAccount();
  const query = useBackendQuery('listLibrary', {});

  const category =
    CATEGORY_OPTIONS.find(({ value }) => value === params?.category)?.value ?? 'strength';
  const items = query.data ? listItems(query.data, category) : [];
  const canAddStarterSet = permissions.coach && query.data?.hasStarterSet === false;
  const currentItems = items.filter(({ isArchived }) => !isArchived);
  // A member reaches an archived routine only through the plan that uses it.
  const archivedItems =
    permissions.coach || category === 'plan' ? items.filter(({ isArchived }) => isArchived) : [];

  return (
    <Screen
      query={query}
      skeletonHeights={[120, 120, 120]}
      header={
        <CategoryTabs
          category={category}
          onChange={(value) => navigation.dispatch(CommonActions.setParams({ category: value }))}
        />
      }
      footer={permissions.coach && <NewItemButton category={category} />}
    >
      {currentItems.map(renderCard)}
      {query.data && currentItems.length === 0 && !canAddStarterSet && (
        <EmptyState icon={CATEGORY_ICONS[category]} message={EMPTY_MESSAGES[category]} />
      )}
      {canAddStarterSet && <StarterSetOffer />}
      {archivedItems.length > 0 && (
        <Section title="Archived">{archivedItems.map(renderCard)}</Section>
      )}
    </Screen>
  );
}
