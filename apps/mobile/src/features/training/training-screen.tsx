import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { deferScreen } from '../../navigation/defer-screen';
import { parseView, ViewSwitcher } from '../../ui/view-switcher';
import { WeekWorkouts } from '../workouts/week-workouts';

const LibraryScreen = deferScreen('LibraryScreen');

const VIEW_LABELS = { workouts: 'Workouts', library: 'Library' };

export function TrainingScreen({
  route,
}: StaticScreenProps<{ view?: keyof typeof VIEW_LABELS } | undefined>): ReactNode {
  const view = parseView(VIEW_LABELS, route.params?.view);
  return (
    <>
      <ViewSwitcher labels={VIEW_LABELS} view={view} />
      {view === 'library' ? <LibraryScreen /> : <WeekWorkouts />}
    </>
  );
}
