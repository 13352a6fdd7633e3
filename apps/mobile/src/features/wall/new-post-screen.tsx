import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { contract } from '@runclub/contract';
import { MAX_CONTENT_LENGTH } from '@runclub/domain/content';
import { checkPostContent } from '@runclub/domain/wall';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../backend/error-message';
import { useAccount } from '../../backend/session';
import { TextField } from '../../forms/fields';
import { useDiscardGuard } from '../../forms/use-discard-guard';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Meter } from '../../ui/meter';
import { Screen } from '../../ui/screen';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { AttachmentField } from './attachment-field';
import { useAttachments } from './use-attachments';
import { usePublishPost } from './use-publish-post';

const TEXT_SCHEMA = contract.createPost.input.pick(['text']);

function formatLength(text: string): string {
  const length = Array.from(text.trim()).length;
  return `${length.toLocaleString('en-US')} / ${MAX_CONTENT_LENGTH.toLocaleString('en-US')}`;
}

export function NewPostScreen(): ReactNode {
  const navigation = useNavigation();
  const { club } = useAccount();
  const attachments = useAttachments();
  const publish = usePublishPost();
  const form = useForm({ defaultValues: { text: '' }, resolver: yupResolver(TEXT_SCHEMA) });
  const draftText = useWatch({ control: form.control, name: 'text' });
  const hasPhotos = attachments.items.length > 0;
  const isEditable = !publish.isPending && !publish.isSuccess;
  useDiscardGuard(!publish.isSuccess && (draftText !== '' || hasPhotos));

  // An effect, so that the guard above has been released by the time the screen closes.
  useEffect(() => {
    if (!publish.isSuccess) return;
    navigation.navigate('Tabs', { screen: 'Community', params: { view: 'wall' } }, { pop: true });
  }, [navigation, publish.isSuccess]);

  function publishDraft({ text }: { text: string }): void {
    const problem = checkPostContent(text, attachments.items.length);
    if (problem) form.setError('text', { message: problem }, { shouldFocus: true });
    else publish.mutate({ text, attachments: attachments.items });
  }

  return (
    <Screen
      footer={
        <>
          {publish.isError && (
            <Banner tone="danger" icon={CircleAlert} message={getErrorMessage(publish.error)} />
          )}
          {publish.isPending && hasPhotos && (
            <Field label="Uploading photos">
              <Meter label="Uploading photos" value={publish.uploadProgress} max={1} />
            </Field>
          )}
          <Button
            variant="primary"
            label={publish.isError ? 'Retry' : 'Post'}
            isBusy={!isEditable}
            disabledReason={attachments.isAdding ? 'Preparing your photos' : undefined}
            onPress={form.handleSubmit(publishDraft)}
          />
        </>
      }
    >
      <TextField
        control={form.control}
        name="text"
        label={`Share with ${club.name}`}
        placeholder="A run, a race, a question…"
        hint={formatLength(draftText)}
        autoFocus
        multiline
        readOnly={!isEditable}
        style={styles.input}
      />
      <AttachmentField attachments={attachments} isEditable={isEditable} />
      <Button
        variant="plain"
        icon={ShieldCheck}
        label="Community rules"
        onPress={() => navigation.navigate('CommunityRules')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 3 * MIN_TOUCH_SIZE } });
