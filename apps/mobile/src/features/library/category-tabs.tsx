import type { LibraryCategory } from '@runclub/domain/library';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactNode } from 'react';
import { Icon, type IconSource } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { listOptions } from '../../ui/option';
import { Text } from '../../ui/text';
import { createThemedStyles, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export const CATEGORY_OPTIONS = listOptions<LibraryCategory>({
  strength: 'Strength',
  mobility: 'Mobility',
  plan: 'Plans',
});

export const CATEGORY_ICONS: Record<LibraryCategory, IconSource> = {
  strength: Dumbbell,
  mobility: PersonStanding,
  plan: CalendarCheck,
};

interface CategoryTabsProps {
  category: LibraryCategory;
  onChange: (category: LibraryCategory) => void;
}

/** Underlined tabs, which read as one level below the Training tab's segmented control. */
export function CategoryTabs({ category, onChange }: CategoryTabsProps): ReactNode {
  const styles = useStyles();
  return (
    <Row role="tablist" aria-label="Category" gap="none" align="stretch">
      {CATEGORY_OPTIONS.map(({ value, label }) => {
        const isSelected = value === category;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Icon source={CATEGORY_ICONS[value]} color={color} size={24} />
            <Text variant="label" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingBottom: space.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.divider,
  },
  selected: { borderBottomColor: colors.accent },
}));
