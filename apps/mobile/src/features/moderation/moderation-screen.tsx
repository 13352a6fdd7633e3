import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { parseView, ViewSwitcher } from '../../ui/view-switcher';
import { HiddenContentList } from './hidden-content-list';
import { ModerationQueue } from './moderation-queue';
import { SuspensionList } from './suspension-list';

const VIEW_LABELS = { queue: 'Queue', hidden: 'Hidden', suspended: 'Suspended' };

export function ModerationScreen({
  route,
}: StaticScreenProps<{ view?: keyof typeof VIEW_LABELS } | undefined>): ReactNode {
  const view = parseView(VIEW_LABELS, route.params?.view);
  return (
    <>
      <ViewSwitcher labels={VIEW_LABELS} view={view} />
      {view === 'queue' && <ModerationQueue />}
      {view === 'hidden' && <HiddenContentList />}
      {view === 'suspended' && <SuspensionList />}
    </>
  );
}
