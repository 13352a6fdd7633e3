import { yupResolver } from '@hookform/resolvers/yup';
import { contract, type FunctionName, type Input, type Output } from '@runclub/contract';
import { ApiError } from '@runclub/contract/errors';
import {
  type DefaultValues,
  type FieldPath,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { useBackendMutation } from '../backend/use-backend-mutation';
import { useDialog } from '../ui/dialog';
import { useDiscardGuard } from './use-discard-guard';

interface BackendFormOptions<Name extends FunctionName> {
  defaultValues: DefaultValues<Input<Name>>;
  successMessage?: string;
  /** Runs after validation. Resolving to false keeps the form and sends nothing. */
  confirm?: (input: Input<Name>) => Promise<boolean>;
  onSuccess?: (output: Output<Name>, input: Input<Name>) => void;
}

export interface BackendForm<Name extends FunctionName> extends UseFormReturn<Input<Name>> {
  submit: () => void;
  isSubmitting: boolean;
}

/**
 * A form whose values are a function's input, validated by the same schema as on the server.
 * A failed submit keeps the values, and leaving with unsaved ones asks first.
 */
export function useBackendForm<Name extends FunctionName>(
  name: Name,
  { defaultValues, successMessage, confirm, onSuccess }: BackendFormOptions<Name>,
): BackendForm<Name> {
  const dialog = useDialog();
  const schema: AnyObjectSchema = contract[name].input;
  const form = useForm<Input<Name>>({
    defaultValues,
    resolver: yupResolver(schema) as Resolver<Input<Name>>,
  });
  const { isDirty, isSubmitting } = form.formState;
  useDiscardGuard(isDirty && !isSubmitting);

  const mutation = useBackendMutation(name, { successMessage });

  /** Without its `revision`, an edit replaces the other person's. */
  async function offerOverwrite(input: Input<Name>): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Replace the other changes?',
      message: 'Your version would replace them. To see them, go back and open this again.',
      confirmLabel: 'Save my version',
      dismissLabel: 'Keep editing',
    });
    if (isConfirmed) await send({ ...input, revision: undefined });
  }

  async function send(input: Input<Name>): Promise<void> {
    try {
      if (confirm && !(await confirm(input))) return;
      const output = await mutation.mutateAsync(input);
      form.reset(form.getValues());
      onSuccess?.(output, input);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === 'editConflict') await offerOverwrite(input);
      for (const [path, message] of Object.entries(error.fields)) {
        form.setError(path as FieldPath<Input<Name>>, { message }, { shouldFocus: true });
      }
    }
  }

  function submit(): void {
    if (!isSubmitting) void form.handleSubmit(send)();
  }

  return { ...form, submit, isSubmitting };
}
