export const ROUTINE_CATEGORIES = ['strength', 'mobility'] as const;
export type RoutineCategory = (typeof ROUTINE_CATEGORIES)[number];

export type LibraryCategory = RoutineCategory | 'plan';

export const REP_UNITS = ['reps', 'seconds'] as const;
export type RepUnit = (typeof REP_UNITS)[number];

export const MAX_EXERCISE_COUNT = 30;

export interface Exercise {
  name: string;
  sets: number;
  /** For a hold, such as a plank, the number of seconds. */
  reps: number;
  repUnit: RepUnit;
  isPerSide: boolean;
  notes: string;
  /** The id of an upload, or a `ClipId`. */
  videoId: string | null;
}

/** `3 × 12` or `2 × 30 s each side` */
export function formatSets({ sets, reps, repUnit, isPerSide }: Exercise): string {
  return `${sets} × ${reps}${repUnit === 'seconds' ? ' s' : ''}${isPerSide ? ' each side' : ''}`;
}

/** The animations that come with the server. */
export const CLIP_LABELS = {
  squat: 'Squat',
  'reverse-lunge': 'Reverse lunge',
  'glute-bridge': 'Glute bridge',
  'calf-raise': 'Calf raise',
  'push-up': 'Push-up',
  'leg-swing': 'Leg swing',
};
export type ClipId = keyof typeof CLIP_LABELS;

export function isClipId(videoId: string): videoId is ClipId {
  return Object.keys(CLIP_LABELS).includes(videoId);
}

export const MAX_VIDEO_MEGABYTES = 50;
export const MAX_VIDEO_BYTES = MAX_VIDEO_MEGABYTES * 1024 * 1024;
