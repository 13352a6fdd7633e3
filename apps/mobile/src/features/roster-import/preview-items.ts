import type { PreviewRow, RosterPreview } from '@runclub/contract/features/roster-import';
import type { RowOutcome } from '@runclub/domain/roster/changes';
import type { RosterProblem } from '@runclub/domain/roster/roster';

export type PreviewItem = PreviewRow | RosterProblem;

export interface PreviewGroup {
  label: string;
  items: PreviewItem[];
}

/** The groups that have rows. */
export function groupPreviewItems({ rows, problems }: RosterPreview): PreviewGroup[] {
  const filterRows = (outcome: RowOutcome): PreviewRow[] =>
    rows.filter((row) => row.outcome === outcome);
  return [
    { label: 'New', items: filterRows('new') },
    { label: 'Changed', items: filterRows('changed') },
    { label: 'Unchanged', items: filterRows('unchanged') },
    { label: 'Left out', items: problems },
  ].filter(({ items }) => items.length > 0);
}
