import type { BookingOption, PracticeSummary } from '@runclub/contract/features/practices';
import { isPromotionAutomatic, PROMOTION_CUTOFF_HOURS } from '@runclub/domain/waitlist';

export function formatWaitlistPosition(position: number): string {
  return `No. ${position} on the waitlist`;
}

/** What the user agrees to by joining. */
export function describeWaitlistTerms(
  practice: PracticeSummary,
  option: BookingOption,
  now: Date,
): string {
  const paragraphs = [
    isPromotionAutomatic(new Date(practice.startsAt), now) &&
      'When a spot opens and it’s your turn, we book it for you and tell you.',
    `Within ${PROMOTION_CUTOFF_HOURS} hours of the start, everyone waiting is told of an open spot, and the first to book gets it.`,
    option.startsTrial && 'Getting this spot would start your trial week.',
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
