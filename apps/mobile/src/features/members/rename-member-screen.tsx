import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { MemberDetail } from '@runclub/contract/features/members';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { TextField } from '../../forms/fields';
import { useBackendForm } from '../../forms/use-backend-form';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';

function RenameMemberForm({ member }: { member: MemberDetail }): ReactNode {
  const navigation = useNavigation();
  const { control, submit, isSubmitting } = useBackendForm('renameMember', {
    defaultValues: { memberId: member.id, name: member.name },
    successMessage: 'Name changed',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      footer={<Button label="Save" variant="primary" onPress={submit} isBusy={isSubmitting} />}
    >
      <TextField
        control={control}
        name="name"
        label="Name on the club list"
        hint="Coaches see this name on rosters. Members choose their own display name."
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}

export function RenameMemberScreen({ route }: StaticScreenProps<{ memberId: string }>): ReactNode {
  const query = useBackendQuery('getMember', { memberId: route.params.memberId });
  return query.data ? <RenameMemberForm member={query.data} /> : <Screen query={query} />;
}
