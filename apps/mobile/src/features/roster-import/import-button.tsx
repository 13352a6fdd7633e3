import type { ImportCounts, RosterPreview } from '@runclub/contract/features/roster-import';
import { formatCount } from '@runclub/domain/text';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { type Answers, countOpenQuestions } from './answers';

interface ImportButtonProps {
  preview: RosterPreview;
  answers: Answers;
  /** Whether `preview` predates the latest answer. */
  isPreviewStale: boolean;
  onImported: (counts: ImportCounts) => void;
}

function findDisabledReason(preview: RosterPreview, answers: Answers): string | undefined {
  const { email, name, firstName, lastName } = preview.mapping;
  if (email === null) return 'Choose the column that holds the emails.';
  if ((name ?? firstName ?? lastName) === null) return 'Choose the column that holds the names.';
  if (countOpenQuestions(preview, answers) > 0) return 'Answer the questions above first.';
  if (preview.rows.every((row) => row.outcome === 'unchanged')) {
    return 'Nobody in this file is new or changed.';
  }
  return undefined;
}

export function ImportButton({
  preview,
  answers,
  isPreviewStale,
  onImported,
}: ImportButtonProps): ReactNode {
  const dialog = useDialog();
  const rosterImport = useBackendMutation('importRoster');
  const disabledReason = findDisabledReason(preview, answers);
  const rows = preview.rows.filter((row) => row.outcome !== 'unchanged');

  function confirmDuePayments(): Promise<boolean> {
    return dialog.confirm({
      title: `Make ${formatCount(preview.dueCount, 'member')} due?`,
      message:
        'Their renewal date is today or has passed, so they will be asked to pay before they can book. ' +
        'To import without dates, set the Renewal date column to “Not used”.',
      confirmLabel: 'Import anyway',
      variant: 'primary',
    });
  }

  async function importRows(): Promise<void> {
    if (preview.dueCount > 0 && !(await confirmDuePayments())) return;
    rosterImport.mutate(
      { rows, includeErased: answers.includeErased },
      { onSuccess: (counts) => onImported(counts) },
    );
  }

  return (
    <Button
      label={disabledReason ? 'Import' : `Import ${formatCount(rows.length, 'member')}`}
      variant="primary"
      isBusy={isPreviewStale || rosterImport.isPending}
      disabledReason={isPreviewStale ? undefined : disabledReason}
      onPress={importRows}
    />
  );
}
