import { CODE_LENGTH, CODE_LIFETIME_MIN } from '@runclub/domain/sign-in';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../backend/error-message';
import { useApi, useSession } from '../../backend/session';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space, textVariants } from '../../ui/theme';
import { TextInput } from '../../ui/text-input';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactNode {
  const api = useApi();
  const { signIn } = useSession();
  const { showToast } = useDevice();
  const [code, setCode] = useState('');
  const resend = useBackendMutation('requestCode', { successMessage: 'New code sent' });

  const verification = useMutation({
    async mutationFn(enteredCode: string) {
      const { token } = await api.call('verifyCode', { email, code: enteredCode });
      const account = await signIn(token);
      if (account.hasChosenName) showToast({ kind: 'success', message: 'Welcome back' });
    },
  });

  function submit(enteredCode: string): void {
    if (!verification.isPending) verification.mutate(enteredCode);
  }

  // A paste may be the whole line from the email, so the input itself has no maxLength.
  function changeCode(text: string): void {
    const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) submit(digits);
  }

  return (
    <Screen
      footer={
        <Button
          label="Continue"
          variant="primary"
          onPress={() => submit(code)}
          isBusy={verification.isPending}
        />
      }
    >
      <Text variant="title" role="heading">
        Check your email
      </Text>
      <Text color="muted">
        We sent a six-digit code to {email}. It works for {CODE_LIFETIME_MIN} minutes.
      </Text>
      <Field
        label="Code"
        error={verification.error ? getErrorMessage(verification.error) : undefined}
      >
        <TextInput
          label="Code"
          value={code}
          onChangeText={changeCode}
          onSubmitEditing={() => submit(code)}
          isInvalid={verification.isError}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.code}
        />
      </Field>
      <Column>
        <Button
          label="Send a new code"
          variant="plain"
          onPress={() => resend.mutate({ email })}
          isBusy={resend.isPending}
        />
        <Button label="Use another email" variant="plain" onPress={onChangeEmail} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: textVariants.title.fontSize,
    fontWeight: textVariants.title.fontWeight,
    fontVariant: ['tabular-nums'],
    letterSpacing: space.sm,
    textAlign: 'center',
  },
});
