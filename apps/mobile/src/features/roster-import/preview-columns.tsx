import type { PreviewColumn } from '@runclub/contract/features/roster-import';
import type { RosterField } from '@runclub/domain/roster/roster';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { listOptions } from '../../ui/option';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { AnswerProps } from './answers';

const FIELD_LABELS: Record<RosterField, string> = {
  email: 'Email',
  name: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  plan: 'Plan',
  status: 'Status',
  renewsOn: 'Renewal date',
};

function getColumnTitle(column: PreviewColumn | undefined): string {
  if (!column) return 'Not used';
  return column.title || `Column ${column.index + 1}`;
}

interface ColumnSheetProps {
  field: RosterField;
  columns: PreviewColumn[];
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
  onClose: () => void;
}

function ColumnSheet({
  field,
  columns,
  selectedIndex,
  onSelect,
  onClose,
}: ColumnSheetProps): ReactNode {
  const title = `${FIELD_LABELS[field]} column`;
  return (
    <Sheet title={title} onClose={onClose}>
      <Column role="radiogroup" aria-label={title}>
        <ListCard>
          {[undefined, ...columns].map((column) => {
            const index = column?.index ?? null;
            return (
              <ListRow
                key={String(index)}
                role="radio"
                aria-checked={index === selectedIndex}
                title={getColumnTitle(column)}
                subtitle={column?.example}
                trailing={index === selectedIndex ? <Icon source={Check} color="accent" /> : null}
                onPress={() => onSelect(index)}
              />
            );
          })}
        </ListCard>
      </Column>
    </Sheet>
  );
}

export function PreviewColumns({ preview, answers, onChange }: AnswerProps): ReactNode {
  const styles = useStyles();
  const [editedField, setEditedField] = useState<RosterField | null>(null);
  const { columns, mapping } = preview;

  function selectColumn(field: RosterField, index: number | null): void {
    setEditedField(null);
    // A first and a last name would otherwise take precedence over the chosen full name.
    const replacedFields = field === 'name' &&
      index !== null && { firstName: null, lastName: null };
    onChange({
      ...answers,
      mapping: { ...answers.mapping, ...replacedFields, [field]: index },
      // An answer about the previous column says nothing about this one.
      ...(field === 'plan' && { planAnswers: undefined }),
      ...(field === 'renewsOn' && { dateOrder: undefined }),
    });
  }

  return (
    <Section title="Columns">
      <Row wrap align="stretch">
        {listOptions(FIELD_LABELS).map(({ value: field, label }) => {
          const column = columns.find(({ index }) => index === mapping[field]);
          return (
            <Touchable
              key={field}
              aria-label={`${label}: ${getColumnTitle(column)}`}
              onPress={() => setEditedField(field)}
              style={styles.tile}
            >
              <Column fill>
                <Text variant="badge" color="muted">
                  {label}
                </Text>
                <Text
                  variant={column ? 'label' : 'detail'}
                  color={column ? 'text' : 'muted'}
                  numberOfLines={2}
                >
                  {getColumnTitle(column)}
                </Text>
              </Column>
              <Icon source={ChevronDown} size={16} />
            </Touchable>
          );
        })}
      </Row>
      {editedField && (
        <ColumnSheet
          field={editedField}
          columns={columns}
          selectedIndex={mapping[editedField]}
          onSelect={(index) => selectColumn(editedField, index)}
          onClose={() => setEditedField(null)}
        />
      )}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
}));
