import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { MemberDetail } from '@runclub/contract/features/members';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useQuerySnapshot } from '../../backend/use-query-snapshot';
import { TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { Screen } from '../../ui/screen';

function RenameMemberForm({ member }: { member: MemberDetail }): ReactNode {
  const navigation = useNavigation();
  const form = useBackendForm('renameMember', {
    defaultValues: { memberId: member.id, name: member.name },
    successMessage: 'Name changed',
    onSuccess: () => navigation.goBack(),
  });
  const { control } = form;

  return (
    <FormScreen form={form}>
      <TextField
        control={control}
        name="name"
        label="Name on the club list"
        hint="Coaches see this name on rosters. Members choose their own display name."
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

export function RenameMemberScreen({ route }: StaticScreenProps<{ memberId: string }>): ReactNode {
  const query = useQuerySnapshot(useBackendQuery('getMember', { memberId: route.params.memberId }));
  return query.data ? <RenameMemberForm member={query.data} /> : <Screen query={query} />;
}
