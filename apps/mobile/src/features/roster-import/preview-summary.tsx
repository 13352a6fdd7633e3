import { formatCount } from '@runclub/domain/text';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PickFileButton } from './pick-file-button';
import type { PreviewGroup } from './preview-items';
import type { RosterFile } from './use-roster-preview';

interface PreviewSummaryProps {
  fileName: string;
  groups: PreviewGroup[];
  openQuestionCount: number;
  onPick: (file: RosterFile) => void;
}

/** `297 new, 3 left out` */
function describeGroups(groups: PreviewGroup[]): string {
  return groups
    .map(
      ({ label, items }) => `${items.length.toLocaleString('en-US')}\u00a0${label.toLowerCase()}`,
    )
    .join(', ');
}

export function PreviewSummary({
  fileName,
  groups,
  openQuestionCount,
  onPick,
}: PreviewSummaryProps): ReactNode {
  return (
    <Column>
      <Row justify="space-between">
        <Text variant="detail" color="muted" numberOfLines={1}>
          {fileName}
        </Text>
        <PickFileButton label="Change file" variant="plain" onPick={onPick} />
      </Row>
      <Text variant="title" role="heading" aria-live="polite">
        {openQuestionCount > 0
          ? `${formatCount(openQuestionCount, 'question')} first`
          : describeGroups(groups)}
      </Text>
    </Column>
  );
}
