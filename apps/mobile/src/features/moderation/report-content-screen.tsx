import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ContentType } from '@runclub/domain/content';
import type { ReactNode } from 'react';
import { ChoiceField, TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { Banner } from '../../ui/banner';
import { Text } from '../../ui/text';

const REASON_OPTIONS = [
  'Harassment',
  'Offensive content',
  'Child safety',
  'Privacy',
  'Spam',
  'Something else',
].map((reason) => ({ value: reason, label: reason }));

export function ReportContentScreen({
  route,
}: StaticScreenProps<{ targetType: ContentType; targetId: string }>): ReactNode {
  const { targetType, targetId } = route.params;
  const navigation = useNavigation();
  const form = useBackendForm('report', {
    defaultValues: { targetType, targetId, reason: '', details: '' },
    successMessage: 'Report sent to the coaches',
    onSuccess: () => navigation.goBack(),
  });
  const { control, formState } = form;

  return (
    <FormScreen form={form} submitLabel="Send report">
      {(formState.errors.targetType ?? formState.errors.targetId) && (
        <Banner tone="danger" message="This link is broken. Choose Report in the item’s menu." />
      )}
      <Text color="muted">A coach will review it. The author is never told who reported.</Text>
      <ChoiceField control={control} name="reason" label="What’s wrong?" options={REASON_OPTIONS} />
      <TextField control={control} name="details" label="Details (optional)" multiline />
    </FormScreen>
  );
}
