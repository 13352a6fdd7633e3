import { normalizeEmail } from '@runclub/domain/email';
import { type ReactNode, useState } from 'react';
import { getErrorMessage } from '../../backend/error-message';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextInput } from '../../ui/text-input';
import { CodeStep } from './code-step';

export function ClaimScreen(): ReactNode {
  const [email, setEmail] = useState('');
  const contactEmail = useBackendQuery('getClub', {}).data?.contactEmail;
  const request = useBackendMutation('requestCode', { hasInlineError: true });

  function submit(): void {
    if (!request.isPending) request.mutate({ email: normalizeEmail(email) });
  }

  if (request.isSuccess)
    return <CodeStep email={request.variables.email} onChangeEmail={request.reset} />;

  return (
    <Screen
      footer={
        <Button label="Send code" variant="primary" onPress={submit} isBusy={request.isPending} />
      }
    >
      <Text variant="title" role="heading">
        What’s your email?
      </Text>
      <Text color="muted">
        Use the address that the club has for you. We’ll email you a code, so there’s no password.
      </Text>
      <Field label="Email" error={request.error ? getErrorMessage(request.error) : undefined}>
        <TextInput
          label="Email"
          value={email}
          onChangeText={setEmail}
          onSubmitEditing={submit}
          isInvalid={request.isError}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          autoFocus
        />
      </Field>
      {contactEmail ? (
        <Text variant="detail" color="muted" selectable>
          Need help? Write to {contactEmail}.
        </Text>
      ) : null}
    </Screen>
  );
}
