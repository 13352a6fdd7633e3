import type { ConsentText } from '@runclub/contract/features/families';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../ui/card';
import { CheckboxRow } from '../../ui/checkbox';
import { Field } from '../../ui/field';
import { Text } from '../../ui/text';

export function ConsentTextCard({ consentText }: { consentText: ConsentText }): ReactNode {
  return (
    <Card gap="sm">
      <Text variant="label" color="muted">
        Consent text, version {consentText.version}
      </Text>
      <Text variant="detail">{consentText.body}</Text>
    </Card>
  );
}

/**
 * Edits `consentVersion` of the enclosing FormProvider. The value is the version that was ticked,
 * so the box clears itself if the club publishes a new text meanwhile.
 */
export function ConsentCheckbox({ version }: { version: string }): ReactNode {
  const { field, fieldState } = useController<{ consentVersion: string }>({
    name: 'consentVersion',
  });
  return (
    <Field error={fieldState.error?.message}>
      <CheckboxRow
        label="I agree to the consent text"
        isChecked={field.value === version}
        onChange={(isChecked) => field.onChange(isChecked ? version : '')}
      />
    </Field>
  );
}
