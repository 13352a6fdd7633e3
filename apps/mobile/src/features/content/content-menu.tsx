import { useNavigation } from '@react-navigation/native';
import type { Content } from '@runclub/contract/content';
import type { ContentType } from '@runclub/domain/content';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../backend/session';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { IconButton } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { space } from '../../ui/theme';

/** `onRemoved` runs once the user can no longer see `content`. */
type OpenContentMenu = (content: Content, onRemoved?: () => void) => Promise<void>;

const MEMBER_CHOICES = [
  { value: 'report', label: 'Report', icon: Flag },
  { value: 'block', label: 'Block author', icon: Ban },
];

const COACH_CHOICES = [
  ...MEMBER_CHOICES,
  { value: 'hide', label: 'Hide for everyone', icon: EyeOff },
];

/** Call it in the screen, not in a row: an action can unmount the row before it completes. */
export function useContentMenu(targetType: ContentType): OpenContentMenu {
  const navigation = useNavigation();
  const account = useAccount();
  const dialog = useDialog();
  const deletion = useBackendMutation('deleteContent', { successMessage: 'Deleted' });
  const block = useBackendMutation('block', { successMessage: 'Author blocked' });
  const review = useBackendMutation('reviewContent', { successMessage: 'Hidden' });

  async function confirmDeletion({ id }: Content, onSuccess?: () => void): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Delete your ${targetType}?`,
      message:
        targetType === 'post'
          ? 'Its photos and comments go with it. This can’t be undone.'
          : 'This can’t be undone.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) deletion.mutate({ targetType, targetId: id }, { onSuccess });
  }

  async function confirmBlock({ author }: Content, onSuccess?: () => void): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Block ${author.name}?`,
      message:
        'You won’t see each other’s posts, comments or messages. They aren’t told, and you can unblock them in Profile.',
      confirmLabel: 'Block',
    });
    if (isConfirmed) block.mutate({ userId: author.id }, { onSuccess });
  }

  async function confirmHiding({ id, author }: Content, onSuccess?: () => void): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Hide this ${targetType}?`,
      message: `${author.name} is told. You can restore it in Moderation.`,
      confirmLabel: 'Hide',
    });
    if (isConfirmed) review.mutate({ targetType, targetId: id, decision: 'hide' }, { onSuccess });
  }

  return async function openContentMenu(content, onRemoved) {
    if (content.author.id === account.id) return confirmDeletion(content, onRemoved);

    const action = await dialog.choose({
      title: `${content.author.name}’s ${targetType}`,
      choices: account.permissions.coach ? COACH_CHOICES : MEMBER_CHOICES,
    });
    if (action === 'report')
      navigation.navigate('ReportContent', { targetType, targetId: content.id });
    if (action === 'block') await confirmBlock(content, onRemoved);
    if (action === 'hide') await confirmHiding(content, onRemoved);
  };
}

interface ContentMenuButtonProps {
  type: ContentType;
  content: Content;
  onPress: () => unknown;
}

export function ContentMenuButton({ type, content, onPress }: ContentMenuButtonProps): ReactNode {
  return (
    <View style={styles.button}>
      <IconButton
        icon={Ellipsis}
        color="muted"
        label={`Options for ${content.author.name}’s ${type}`}
        onPress={onPress}
      />
    </View>
  );
}

// The touch target overhangs, so that the icon aligns with the text and does not heighten its row.
const styles = StyleSheet.create({
  button: { marginHorizontal: -space.sm, marginVertical: -space.xs },
});
