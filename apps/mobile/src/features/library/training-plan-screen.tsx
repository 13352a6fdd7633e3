import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { Input } from '@runclub/contract';
import type { PlanProgress } from '@runclub/contract/features/library';
import type { PlanSession } from '@runclub/domain/training-plan';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { useDialog } from '../../ui/dialog';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { AthleteSwitcher, useTrainingAthletes } from '../athletes/athlete-switcher';
import { ItemScreen, MissingItemScreen } from './item-screen';
import { formatPlanSize } from './item-text';
import { PlanProgressCard } from './plan-progress-card';
import { SessionRow } from './session-row';
import { useFamilyProgress } from './use-family-progress';

function StartPlanButton(input: Input<'startPlan'>): ReactNode {
  const start = useBackendMutation('startPlan', { successMessage: 'Plan started' });
  return (
    <Button
      label="Start plan"
      variant="primary"
      isBusy={start.isPending}
      onPress={() => start.mutate(input)}
    />
  );
}

function LeavePlanButton({ progress }: { progress: PlanProgress }): ReactNode {
  const dialog = useDialog();
  const leave = useBackendMutation('leavePlan');

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Leave ${progress.planTitle}?`,
      message: 'The sessions marked as done are cleared. This can’t be undone.',
      confirmLabel: 'Leave and clear progress',
    });
    if (isConfirmed) leave.mutate({ itemId: progress.itemId, athleteId: progress.athleteId });
  }

  return (
    <Button label="Leave plan" variant="danger" isBusy={leave.isPending} onPress={confirmLeaving} />
  );
}

export function TrainingPlanScreen({
  route,
}: StaticScreenProps<{ itemId: string; athleteId?: string }>): ReactNode {
  const { itemId } = route.params;
  const navigation = useNavigation();
  const athletes = useTrainingAthletes();
  const familyProgress = useFamilyProgress()?.filter((progress) => progress.itemId === itemId);
  const query = useBackendQuery('listLibrary', {});
  const plan = query.data?.plans.find(({ id }) => id === itemId);
  if (!plan) return <MissingItemScreen query={query} />;

  const selectedId = route.params.athleteId ?? familyProgress?.[0]?.athleteId;
  const athlete = athletes.find(({ id }) => id === selectedId) ?? athletes[0];
  const progress = familyProgress?.find(({ athleteId }) => athleteId === athlete?.id);
  const canStart = familyProgress && !progress && !plan.isArchived;

  function selectAthlete(athleteId: string): void {
    navigation.dispatch(CommonActions.setParams({ athleteId }));
  }

  function renderSession(session: PlanSession): ReactNode {
    return (
      <SessionRow
        key={session.id}
        session={session}
        raceTime={athlete?.raceTime ?? null}
        progress={progress}
      />
    );
  }

  return (
    <ItemScreen
      query={query}
      item={plan}
      sizeText={formatPlanSize(plan)}
      onEdit={() => navigation.navigate('EditTrainingPlan', { itemId })}
      footer={canStart && athlete && <StartPlanButton itemId={itemId} athleteId={athlete.id} />}
    >
      <AthleteSwitcher selection={{ athletes, athlete, selectAthlete }} />
      {progress && <PlanProgressCard plan={plan} progress={progress} />}
      {progress?.nextSession && (
        <Section title={`Up next, in week ${progress.nextSession.weekNumber}`}>
          <ListCard>{renderSession(progress.nextSession)}</ListCard>
        </Section>
      )}
      {plan.weeks.map(({ sessions }, weekIndex) => (
        <Section key={weekIndex} title={`Week ${weekIndex + 1}`}>
          <ListCard>
            {sessions.length > 0 ? (
              sessions.map(renderSession)
            ) : (
              <ListRow title="Rest week" titleColor="muted" />
            )}
          </ListCard>
        </Section>
      ))}
      {progress && <LeavePlanButton progress={progress} />}
    </ItemScreen>
  );
}
