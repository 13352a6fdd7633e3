import { useNavigation } from '@react-navigation/native';
import type { NextSession } from '@runclub/domain/training-plan';
import { noop, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { getQueryOptions } from '../../backend/query-options';
import { useApi } from '../../backend/session';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { MarkDoneButton } from './mark-done-button';
import { ProgressMeter } from './progress-meter';
import { SessionDetails } from './session-details';
import { type AthleteProgress, useFamilyProgress } from './use-family-progress';

/** Fetches the library once a launch, so that it is readable offline without having been opened. */
function usePrefetchedLibrary(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  useEffect(() => {
    // A failure is harmless: the library's own screens fetch it again.
    queryClient.query(getQueryOptions(api, 'listLibrary', {})).catch(noop);
  }, [api, queryClient]);
}

function NextSessionCard({
  progress,
  session,
}: {
  progress: AthleteProgress;
  session: NextSession;
}): ReactNode {
  const navigation = useNavigation();
  const { itemId, athleteId, planTitle, athlete } = progress;
  return (
    <Card>
      <Row>
        <Column fill>
          <Touchable onPress={() => navigation.navigate('TrainingPlan', { itemId, athleteId })}>
            <Text variant="label" color="accent">
              {planTitle} · Week {session.weekNumber}
            </Text>
            <Text variant="section">{session.title}</Text>
            <SessionDetails session={session} raceTime={athlete.raceTime} />
          </Touchable>
        </Column>
        <MarkDoneButton session={session} progress={progress} />
      </Row>
      <ProgressMeter progress={progress} />
    </Card>
  );
}

export function NextPlanSession(): ReactNode {
  usePrefetchedLibrary();
  const cards = (useFamilyProgress() ?? []).flatMap((progress) =>
    progress.nextSession ? (
      <NextSessionCard
        key={progress.athleteId + progress.itemId}
        progress={progress}
        session={progress.nextSession}
      />
    ) : (
      []
    ),
  );
  return cards.length > 0 && <Section title="Next in your plan">{cards}</Section>;
}
