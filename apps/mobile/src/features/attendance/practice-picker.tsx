import { useNavigation } from '@react-navigation/native';
import type { PracticeSummary } from '@runclub/contract/features/practices';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDialog } from '../../ui/dialog';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PracticeCaption } from './head-count';

const PAST_PRACTICES_CHOICE = { value: 'past', label: 'Past practices', icon: RotateCcwClock };

interface PracticePickerProps {
  practices: PracticeSummary[];
  selected: PracticeSummary;
  onChange: (practiceId: string) => void;
}

export function PracticePicker({ practices, selected, onChange }: PracticePickerProps): ReactNode {
  const navigation = useNavigation();
  const dialog = useDialog();

  async function choosePractice(): Promise<void> {
    const practiceChoices = practices.map(({ id, time, title, cancelled }) => ({
      value: id,
      label: `${time} ${title}${cancelled ? ' (cancelled)' : ''}`,
      icon: id === selected.id ? Check : undefined,
    }));
    const choice = await dialog.choose({
      title: 'Switch practice',
      choices: [...practiceChoices, PAST_PRACTICES_CHOICE],
    });
    if (choice === PAST_PRACTICES_CHOICE.value) navigation.navigate('PastPractices');
    else if (choice) onChange(choice);
  }

  return (
    <Touchable onPress={choosePractice} style={styles.picker}>
      <Column fill>
        <PracticeCaption practice={selected} />
      </Column>
      <Text variant="label" color="accent">
        {practices.length > 1 ? `Switch · ${practices.length} today` : 'Switch'}
      </Text>
      <Icon source={ChevronDown} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    outlineOffset: space.xs,
  },
});
