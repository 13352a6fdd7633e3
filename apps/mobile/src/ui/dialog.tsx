import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { createRequiredContext } from '../required-context';
import { Button, type ButtonProps } from './button';
import type { Option } from './option';
import { Sheet } from './sheet';
import { Text } from './text';

interface Prompt {
  title: string;
  message?: string;
  dismissLabel?: string;
}

type Choice<Value> = Option<Value> & Pick<ButtonProps, 'variant' | 'icon'>;

interface Dialog {
  /** Resolves to null if the user dismisses the sheet. */
  choose: <const Value>(prompt: Prompt & { choices: Choice<Value>[] }) => Promise<Value | null>;
  /** The confirming button is `danger` unless `variant` says otherwise. */
  confirm: (
    prompt: Prompt & { confirmLabel: string } & Pick<ButtonProps, 'variant'>,
  ) => Promise<boolean>;
}

const [DialogContext, useDialog] = createRequiredContext<Dialog>('DialogContext');
export { useDialog };

interface ChoiceSheetProps<Value> extends Prompt {
  choices: Choice<Value>[];
  onAnswer: (value: Value | null) => void;
}

function ChoiceSheet<Value>({
  title,
  message,
  dismissLabel = 'Not now',
  choices,
  onAnswer,
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={() => onAnswer(null)}>
      {message ? <Text color="muted">{message}</Text> : null}
      {choices.map(({ value, ...buttonProps }, index) => (
        <Button key={index} {...buttonProps} onPress={() => onAnswer(value)} />
      ))}
      <Button label={dismissLabel} variant="plain" onPress={() => onAnswer(null)} />
    </Sheet>
  );
}

export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [sheet, setSheet] = useState<ReactNode>(null);

  const dialog = useMemo((): Dialog => {
    const choose: Dialog['choose'] = (prompt) =>
      new Promise((resolve) => {
        const element = (
          <ChoiceSheet
            {...prompt}
            onAnswer={(value) => {
              resolve(value);
              // Deferred, so that a follow-up question reuses the modal: iOS cannot present a new
              // one while it dismisses the last.
              setTimeout(() => setSheet((current) => (current === element ? null : current)));
            }}
          />
        );
        setSheet(element);
      });
    return {
      choose,
      async confirm({ confirmLabel, variant = 'danger', ...prompt }) {
        return (
          (await choose({
            ...prompt,
            choices: [{ value: true, label: confirmLabel, variant }],
          })) === true
        );
      },
    };
  }, []);

  return (
    <DialogContext value={dialog}>
      {children}
      {sheet}
    </DialogContext>
  );
}
