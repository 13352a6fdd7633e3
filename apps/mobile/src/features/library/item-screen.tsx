/** The frame that a routine's and a plan's screens share. */
import { useNavigation } from '@react-navigation/native';
import type { LibraryItem } from '@runclub/contract/features/library';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import type { QueryState } from '../../ui/query-status';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

/** Shown while the library loads, and if it then lacks the item. */
export function MissingItemScreen({ query }: { query: QueryState }): ReactNode {
  const navigation = useNavigation();

  function openLibrary(): void {
    navigation.navigate('Tabs', { screen: 'Training', params: { view: 'library' } }, { pop: true });
  }

  return (
    <Screen query={query} skeletonHeights={[120, 320]}>
      {query.data !== undefined && (
        <EmptyState
          icon={SearchX}
          message="This is no longer in the library."
          action={{ label: 'Open the library', onPress: openLibrary }}
        />
      )}
    </Screen>
  );
}

function ArchiveButton({ item }: { item: LibraryItem }): ReactNode {
  const dialog = useDialog();
  const { mutate, isPending } = useBackendMutation('archiveLibraryItem');

  async function confirmArchiving(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Archive ${item.title}?`,
      message:
        'It leaves the library, but nobody loses a plan that they follow. You can restore it later.',
      confirmLabel: 'Archive it',
    });
    if (isConfirmed) mutate({ itemId: item.id, isArchived: true });
  }

  return item.isArchived ? (
    <Button
      label="Restore"
      icon={ArchiveRestore}
      isBusy={isPending}
      onPress={() => mutate({ itemId: item.id, isArchived: false })}
    />
  ) : (
    <Button label="Archive" icon={Archive} isBusy={isPending} onPress={confirmArchiving} />
  );
}

interface ItemScreenProps extends PropsWithChildren {
  query: QueryState;
  item: LibraryItem;
  sizeText: string;
  onEdit: () => void;
  footer?: ReactNode;
}

export function ItemScreen({
  query,
  item,
  sizeText,
  onEdit,
  footer,
  children,
}: ItemScreenProps): ReactNode {
  const { permissions } = useAccount();
  return (
    <Screen query={query} footer={footer}>
      <Column gap="xs">
        <Text variant="title" role="heading">
          {item.title}
        </Text>
        <Text variant="label" color="accent">
          {sizeText}
        </Text>
        {item.body ? (
          <Text color="muted" selectable>
            {item.body}
          </Text>
        ) : null}
      </Column>
      {item.isArchived && (
        <Banner icon={Archive} message="Archived: no longer listed in the library." />
      )}
      {permissions.coach && (
        <Row>
          <Column fill>
            <Button label="Edit" icon={Pencil} onPress={onEdit} />
          </Column>
          <Column fill>
            <ArchiveButton item={item} />
          </Column>
        </Row>
      )}
      {children}
    </Screen>
  );
}
