/** The sheet that edits one row of a list inside a larger form. */
import { yupResolver } from '@hookform/resolvers/yup';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { View } from 'react-native';
import type { AnyObjectSchema } from 'yup';
import { Button, IconButton } from '../ui/button';
import { Column, Row } from '../ui/layout';
import { Sheet } from '../ui/sheet';
import { MIN_TOUCH_SIZE } from '../ui/theme';

/** A move is undefined where the row cannot go further. */
export interface RowActions {
  onMoveUp?: () => void;
  onMoveDown?: () => void;
  onRemove: () => void;
}

export interface RowSheetOptions {
  title: string;
  onClose: () => void;
  /** Undefined for a row that has not been added yet. */
  actions?: RowActions;
}

export interface RowEditorProps<Values> {
  row: Values;
  onSave: (row: Values) => void;
  sheet: RowSheetOptions;
}

export function useRowForm<Values extends FieldValues>(
  schema: AnyObjectSchema,
  defaultValues: Values,
): UseFormReturn<Values> {
  return useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: yupResolver(schema, { abortEarly: false, stripUnknown: true }) as Resolver<Values>,
  });
}

/** An unavailable move keeps its space, so that repeated taps never land on another button. */
function ActionButtons({ onMoveUp, onMoveDown, onRemove }: RowActions): ReactNode {
  return (
    <Row gap="none">
      <IconButton icon={Trash} label="Remove" color="danger" onPress={onRemove} />
      <View style={{ width: MIN_TOUCH_SIZE }}>
        {onMoveUp && <IconButton icon={ArrowUp} label="Move up" onPress={onMoveUp} />}
      </View>
      <View style={{ width: MIN_TOUCH_SIZE }}>
        {onMoveDown && <IconButton icon={ArrowDown} label="Move down" onPress={onMoveDown} />}
      </View>
    </Row>
  );
}

interface RowSheetProps<Values extends FieldValues> extends RowSheetOptions, PropsWithChildren {
  form: UseFormReturn<Values>;
  onSave: (values: Values) => void;
  /** Blocks saving, while a value is still being produced. */
  isBusy?: boolean;
}

/** Dismissing the sheet keeps what was typed. Only Cancel discards it. */
export function RowSheet<Values extends FieldValues>({
  title,
  onClose,
  actions,
  form,
  onSave,
  isBusy = false,
  children,
}: RowSheetProps<Values>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });

  function submit(): void {
    if (isBusy) return;
    void form.handleSubmit((values) => {
      onSave(values);
      onClose();
    })();
  }

  return (
    <Sheet title={title} onClose={isDirty || isBusy ? submit : onClose}>
      {children}
      <Column gap="xs">
        <Button
          label={actions ? 'Done' : 'Add'}
          variant="primary"
          isBusy={isBusy}
          onPress={submit}
        />
        <Row justify={actions ? 'space-between' : 'center'}>
          {actions && <ActionButtons {...actions} />}
          <Button label="Cancel" variant="plain" onPress={onClose} />
        </Row>
      </Column>
    </Sheet>
  );
}
