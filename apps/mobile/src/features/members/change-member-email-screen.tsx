import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { MemberDetail } from '@runclub/contract/features/members';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { EmailField } from '../../forms/email-field';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { Banner } from '../../ui/banner';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';

function ChangeMemberEmailForm({ member }: { member: MemberDetail }): ReactNode {
  const navigation = useNavigation();
  const form = useBackendForm('changeMemberEmail', {
    defaultValues: { memberId: member.id, email: '', repeatedEmail: '' },
    successMessage: 'Email changed',
    onSuccess() {
      // An admin who changes their own email is signed out, which has already closed this screen.
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} submitLabel="Change email">
      <ListCard>
        <ListRow title={member.name} subtitle={member.email} />
      </ListCard>
      <EmailField control={control} name="email" label="New email" />
      <EmailField
        control={control}
        name="repeatedEmail"
        label="Type it again"
        onSubmitEditing={form.submit}
      />
      {member.isClaimed && (
        <Banner
          tone="warning"
          icon={LogOut}
          message={`Whoever reads the new address gets this account. ${member.name} is signed out everywhere, and we tell the old address.`}
        />
      )}
    </FormScreen>
  );
}

export function ChangeMemberEmailScreen({
  route,
}: StaticScreenProps<{ memberId: string }>): ReactNode {
  const query = useBackendQuery('getMember', { memberId: route.params.memberId });
  return query.data ? <ChangeMemberEmailForm member={query.data} /> : <Screen query={query} />;
}
