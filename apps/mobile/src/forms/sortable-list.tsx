import Plus from 'lucide-react-native/icons/plus';
import { type ComponentType, type ReactNode, useState } from 'react';
import { Button } from '../ui/button';
import { ListCardSlice } from '../ui/card';
import { DragList } from '../ui/drag-list';
import { Field } from '../ui/field';
import { Column, Row } from '../ui/layout';
import { ListRow, type ListRowProps } from '../ui/list-row';
import { Section } from '../ui/section';
import { space } from '../ui/theme';
import type { RowEditorProps } from './row-sheet';

/** The part of react-hook-form's `useFieldArray` result that the list uses. */
interface FieldArray<Values> {
  fields: (Values & { id: string })[];
  append: (row: Values) => void;
  update: (index: number, row: Values) => void;
  move: (fromIndex: number, toIndex: number) => void;
  remove: (index: number) => void;
}

interface SortableListProps<Values> {
  title: string;
  /** What one row is, in lower case, such as `step`. */
  noun: string;
  fieldArray: FieldArray<Values>;
  /** The form's error for the whole array. */
  error?: { message?: string; root?: { message?: string } };
  maxRowCount: number;
  newRow: Values;
  describeRow: (row: Values, index: number) => Pick<ListRowProps, 'title' | 'subtitle' | 'leading'>;
  Editor: ComponentType<RowEditorProps<Values>>;
  /** The form's fields above and below the list, which scroll with it. */
  header: ReactNode;
  footer?: ReactNode;
}

/** A form that is built around a list: rows are dragged, and are added or edited in a sheet. */
export function SortableList<Values>({
  title,
  noun,
  fieldArray: { fields, append, update, move, remove },
  error,
  maxRowCount,
  newRow,
  describeRow,
  Editor,
  header,
  footer,
}: SortableListProps<Values>): ReactNode {
  const [isAdding, setAdding] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function renderEditor(index: number): ReactNode {
    const row = fields[index];
    const onClose = (): void => setEditedIndex(null);
    const moveTo = (toIndex: number): void => {
      move(index, toIndex);
      setEditedIndex(toIndex);
    };
    const actions = {
      onMoveUp: index > 0 ? () => moveTo(index - 1) : undefined,
      onMoveDown: index < fields.length - 1 ? () => moveTo(index + 1) : undefined,
      onRemove: () => {
        remove(index);
        onClose();
      },
    };
    const sheet = { title: `Edit ${noun} ${index + 1} of ${fields.length}`, onClose, actions };
    return row && <Editor row={row} onSave={(values) => update(index, values)} sheet={sheet} />;
  }

  return (
    <>
      <DragList
        items={fields}
        getKey={({ id }) => id}
        onMove={move}
        renderRow={({ item, index, handle }) => (
          <ListCardSlice isFirst={index === 0} isLast={index === fields.length - 1}>
            <Row gap="none">
              <Column fill>
                <ListRow
                  {...describeRow(item, index)}
                  trailing={null}
                  onPress={() => setEditedIndex(index)}
                />
              </Column>
              {handle}
            </Row>
          </ListCardSlice>
        )}
        header={
          <Column gap="lg" style={{ paddingBottom: fields.length > 0 ? space.md : 0 }}>
            {header}
            <Section title={title} />
          </Column>
        }
        footer={
          <Column gap="lg" style={{ paddingTop: space.md }}>
            <Field error={error?.message ?? error?.root?.message}>
              <Button
                label={`Add ${noun}`}
                icon={Plus}
                disabledReason={
                  fields.length < maxRowCount ? undefined : `${maxRowCount} is the limit`
                }
                onPress={() => setAdding(true)}
              />
            </Field>
            {footer}
          </Column>
        }
      />
      {editedIndex !== null && renderEditor(editedIndex)}
      {isAdding && (
        <Editor
          row={newRow}
          onSave={(values) => append(values)}
          sheet={{ title: `New ${noun}`, onClose: () => setAdding(false) }}
        />
      )}
    </>
  );
}
