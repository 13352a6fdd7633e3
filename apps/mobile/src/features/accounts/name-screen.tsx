import { useNavigation } from '@react-navigation/native';
import { UNKNOWN_NAME } from '@runclub/contract/features/accounts';
import type { ReactNode } from 'react';
import { useAccount, useSession } from '../../backend/session';
import { TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';

/** The last step of the claim, and later the editor of the display name. */
export function NameScreen(): ReactNode {
  const navigation = useNavigation();
  const { signOut } = useSession();
  const { displayName, hasChosenName } = useAccount();
  const form = useBackendForm('updateProfile', {
    defaultValues: { displayName: displayName === UNKNOWN_NAME ? '' : displayName },
    // After the claim, the navigator replaces this screen by itself.
    onSuccess: hasChosenName ? () => navigation.goBack() : undefined,
  });
  const { control } = form;

  return (
    <FormScreen form={form} submitLabel={hasChosenName ? 'Save' : 'Finish'}>
      <Text variant="title" role="heading">
        What should we call you?
      </Text>
      <TextField
        control={control}
        name="displayName"
        label="Display name"
        hint="Other members see this name."
        onSubmitEditing={form.submit}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        autoFocus
      />
      {!hasChosenName && (
        <>
          <Banner message="Accounts are for people of 18 or over. A parent claims the account for a child, under the parent’s own name, and then adds the child in Family." />
          <Button label="Sign out" variant="plain" onPress={signOut} />
        </>
      )}
    </FormScreen>
  );
}
