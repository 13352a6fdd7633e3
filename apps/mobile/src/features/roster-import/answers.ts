import type { Input } from '@runclub/contract';
import type { RosterPreview } from '@runclub/contract/features/roster-import';
import type { PlanAnswer } from '@runclub/domain/roster/entries';

/** What the admin has told the preview about the file. */
export type Answers = Omit<Input<'previewRoster'>, 'fileName' | 'base64'>;

export interface AnswerProps {
  preview: RosterPreview;
  answers: Answers;
  onChange: (answers: Answers) => void;
}

export function findPlanAnswer({ planAnswers }: Answers, planName: string): PlanAnswer | null {
  return planAnswers?.find((answer) => answer.planName === planName)?.plan ?? null;
}

export function countOpenQuestions(preview: RosterPreview, answers: Answers): number {
  const openPlans = preview.planQuestions.filter(
    ({ planName }) => !findPlanAnswer(answers, planName),
  );
  return openPlans.length + (preview.dateQuestion && !answers.dateOrder ? 1 : 0);
}
