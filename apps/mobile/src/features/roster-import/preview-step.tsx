import type { ImportCounts, RosterPreview } from '@runclub/contract/features/roster-import';
import { formatCount } from '@runclub/domain/text';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { getErrorMessage, isTransientError } from '../../backend/error-message';
import { useDiscardGuard } from '../../forms/use-discard-guard';
import { Banner } from '../../ui/banner';
import { Chips } from '../../ui/chips';
import { ListScreen } from '../../ui/list-screen';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { type Answers, countOpenQuestions } from './answers';
import { FileStep } from './file-step';
import { ImportButton } from './import-button';
import { PreviewColumns } from './preview-columns';
import { PreviewItemRow } from './preview-item-row';
import { groupPreviewItems } from './preview-items';
import { PreviewQuestions } from './preview-questions';
import { PreviewSummary } from './preview-summary';
import { type RosterFile, useRosterPreview } from './use-roster-preview';

interface PreviewStepProps {
  file: RosterFile;
  onPick: (file: RosterFile) => void;
  onImported: (counts: ImportCounts) => void;
}

function PreviewWarnings({ preview }: { preview: RosterPreview }): ReactNode {
  return (
    <>
      {preview.dueCount > 0 && (
        <Banner
          tone="warning"
          icon={CircleAlert}
          message={`Renewal dates in this file would make ${formatCount(preview.dueCount, 'member')} due at once.`}
        />
      )}
      {preview.rows.some((row) => row.plan === 'youth') && (
        <Banner
          icon={UsersRound}
          message="A Youth row’s address must be a parent’s. The parent claims the account and adds the child, with consent."
        />
      )}
    </>
  );
}

export function PreviewStep({ file, onPick, onImported }: PreviewStepProps): ReactNode {
  const [answers, setAnswers] = useState<Answers>({});
  const [groupLabel, setGroupLabel] = useState<string>();
  const query = useRosterPreview(file, answers);
  useDiscardGuard(Object.keys(answers).length > 0);

  if (query.error) {
    const retry = { label: 'Retry', onPress: query.refetch };
    const errorBanner = (
      <Banner
        tone="danger"
        icon={CircleAlert}
        message={`${file.fileName}: ${getErrorMessage(query.error)}`}
        action={isTransientError(query.error) ? retry : undefined}
      />
    );
    return <FileStep onPick={onPick} errorBanner={errorBanner} />;
  }
  const preview = query.data;
  if (!preview) return <Screen query={query} skeletonHeights={[80, 240, 200]} />;

  const groups = groupPreviewItems(preview);
  const group = groups.find(({ label }) => label === groupLabel) ?? groups[0];

  return (
    <ListScreen
      items={group?.items ?? []}
      getKey={(item) => String(item.line)}
      renderRow={(item) => <PreviewItemRow item={item} />}
      footer={
        <ImportButton
          preview={preview}
          answers={answers}
          isPreviewStale={query.isPlaceholderData}
          onImported={onImported}
        />
      }
    >
      <PreviewSummary
        fileName={file.fileName}
        groups={groups}
        openQuestionCount={countOpenQuestions(preview, answers)}
        onPick={onPick}
      />
      <PreviewQuestions preview={preview} answers={answers} onChange={setAnswers} />
      <PreviewWarnings preview={preview} />
      <PreviewColumns preview={preview} answers={answers} onChange={setAnswers} />
      <Section title="Rows">
        <Chips
          label="Rows"
          options={groups.map(({ label, items }) => ({
            value: label,
            label: `${label} · ${items.length}`,
          }))}
          value={group?.label ?? null}
          onChange={setGroupLabel}
        />
      </Section>
    </ListScreen>
  );
}
