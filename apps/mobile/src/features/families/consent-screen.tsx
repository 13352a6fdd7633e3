import type { PublishedConsentText } from '@runclub/contract/features/families';
import { formatShortDate } from '@runclub/domain/date-format';
import { formatCount } from '@runclub/domain/text';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useFileExport } from '../../backend/use-file-export';
import { TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useDialog } from '../../ui/dialog';
import type { QueryState } from '../../ui/query-status';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { textVariants } from '../../ui/theme';

function describeVersion({ version, publishedOn, childCount }: PublishedConsentText): string {
  const children = formatCount(childCount, 'child', 'children');
  return `Version ${version}, published ${formatShortDate(publishedOn)}. Accepted for ${children}.`;
}

interface ConsentEditorProps {
  current: PublishedConsentText;
  earlier: PublishedConsentText[];
  query: QueryState;
}

function ConsentEditor({ current, earlier, query }: ConsentEditorProps): ReactNode {
  const dialog = useDialog();
  const recordsExport = useFileExport('exportConsents');
  const form = useBackendForm('publishConsentText', {
    defaultValues: { body: current.body },
    successMessage: 'Consent text published',
    confirm: () =>
      dialog.confirm({
        title: 'Publish a new version?',
        message: 'Every guardian must accept it before they next book. Existing bookings stay.',
        confirmLabel: 'Publish',
        variant: 'primary',
      }),
  });
  const { control, formState } = form;

  return (
    <FormScreen
      form={form}
      query={query}
      submitLabel="Publish new version"
      disabledReason={formState.isDirty ? undefined : 'Edit the text to make a new version'}
    >
      <TextField
        control={control}
        name="body"
        label="Consent text"
        hint={describeVersion(current)}
        multiline
        style={styles.editor}
      />
      <Button
        label="Export consent records"
        icon={Download}
        onPress={() => recordsExport.mutate({})}
        isBusy={recordsExport.isPending}
      />
      {earlier.length > 0 && (
        <Section title="Earlier versions">
          {earlier.map((text) => (
            <Card key={text.version} gap="sm">
              <Text variant="label" color="muted">
                {describeVersion(text)}
              </Text>
              <Text variant="detail">{text.body}</Text>
            </Card>
          ))}
        </Section>
      )}
    </FormScreen>
  );
}

export function ConsentScreen(): ReactNode {
  const query = useBackendQuery('listConsentTexts', {});
  const [current, ...earlier] = query.data?.texts ?? [];
  return current ? (
    <ConsentEditor current={current} earlier={earlier} query={query} />
  ) : (
    <Screen query={query} skeletonHeights={[260, 52]} />
  );
}

const styles = StyleSheet.create({ editor: { minHeight: 10 * textVariants.body.lineHeight } });
