import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialog } from '../ui/dialog';

/** Asks before the user leaves a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const dialog = useDialog();

  async function confirmDiscard(action: NavigationAction): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      dismissLabel: 'Keep editing',
    });
    if (isConfirmed) navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void confirmDiscard(data.action));
}
