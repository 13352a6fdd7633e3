import { yupResolver } from '@hookform/resolvers/yup';
import { contentFields } from '@runclub/contract/content';
import { noop } from '@tanstack/react-query';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ActivityIndicator, Platform, type TextInputKeyPressEvent } from 'react-native';
import { object } from 'yup';
import { useDiscardGuard } from '../../forms/use-discard-guard';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { TextInput } from '../../ui/text-input';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface ReplyBoxProps {
  label: string;
  /** Shows its own error, and then rejects. */
  onSend: (text: string) => Promise<unknown>;
}

const REPLY_SCHEMA = object({ text: contentFields.text });

/** In a browser Enter sends and Shift+Enter breaks the line. A phone's return key always breaks it. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  if (Platform.OS !== 'web') return false;
  const { key, shiftKey, isComposing } = nativeEvent as Partial<KeyboardEvent>;
  return key === 'Enter' && !shiftKey && !isComposing;
}

/** The input for a comment or a chat message. The text stays until the server has accepted it. */
export function ReplyBox({ label, onSend }: ReplyBoxProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const form = useForm({
    defaultValues: { text: '' },
    resolver: yupResolver(REPLY_SCHEMA, undefined, { raw: true }),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const { isSubmitting } = form.formState;
  const canSend = field.value.trim() !== '' && !isSubmitting;
  useDiscardGuard(canSend);

  async function sendText({ text }: { text: string }): Promise<void> {
    await onSend(text);
    // Keeps whatever was typed while the request was in flight.
    form.reset({ text: form.getValues('text').replace(text, '') });
  }

  function submitForm(): void {
    if (canSend) form.handleSubmit(sendText)().catch(noop);
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!isSendKey(event)) return;
    event.preventDefault();
    submitForm();
  }

  return (
    <Field error={fieldState.error?.message}>
      <Row align="flex-end">
        <Column fill>
          <TextInput
            multiline
            label={label}
            placeholder={label}
            value={field.value}
            isInvalid={fieldState.invalid}
            onChangeText={field.onChange}
            onKeyPress={handleKeyPress}
            style={styles.input}
          />
        </Column>
        <Touchable
          aria-label="Send"
          aria-busy={isSubmitting}
          disabled={!canSend}
          onPress={submitForm}
          style={[styles.sendButton, canSend && styles.enabledButton]}
        >
          {isSubmitting ? (
            <ActivityIndicator aria-hidden color={colors.muted} />
          ) : (
            <Icon source={ArrowUp} color={canSend ? 'onAccent' : 'muted'} size={24} />
          )}
        </Touchable>
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 3 * MIN_TOUCH_SIZE,
  },
  sendButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.mutedTint,
    outlineOffset: 2,
  },
  enabledButton: { backgroundColor: colors.accent },
}));
