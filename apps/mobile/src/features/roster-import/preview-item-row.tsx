import { formatDate } from '@runclub/domain/date-format';
import { PLAN_LABELS } from '@runclub/domain/membership';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import type { PreviewItem } from './preview-items';

export function PreviewItemRow({ item }: { item: PreviewItem }): ReactNode {
  if ('message' in item) return <ListRow title={`Line ${item.line}`} subtitle={item.message} />;

  const { line, name, email, plan, renewsOn, outcome, notes } = item;
  const setsRenewal = outcome === 'new' && plan !== 'trial' && renewsOn !== null;
  const lines = [
    `Line ${line} · ${email}`,
    ...(setsRenewal ? [`Renewal ${formatDate(renewsOn)}`] : []),
    ...notes,
  ];
  return (
    <ListRow
      title={name}
      subtitle={lines.join('\n')}
      trailing={<Badge label={PLAN_LABELS[plan]} />}
    />
  );
}
