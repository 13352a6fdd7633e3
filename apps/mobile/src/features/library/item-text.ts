import type { Routine, TrainingPlan } from '@runclub/contract/features/library';
import { formatCount } from '@runclub/domain/text';
import { countSessions } from '@runclub/domain/training-plan';

/** `5 exercises · 3 videos` */
export function formatRoutineSize({ exercises }: Routine): string {
  const videoCount = exercises.filter(({ videoId }) => videoId !== null).length;
  const videos = videoCount > 0 ? ` · ${formatCount(videoCount, 'video')}` : '';
  return formatCount(exercises.length, 'exercise') + videos;
}

/** `8 weeks · 32 sessions` */
export function formatPlanSize({ weeks }: TrainingPlan): string {
  return `${formatCount(weeks.length, 'week')} · ${formatCount(countSessions(weeks), 'session')}`;
}
