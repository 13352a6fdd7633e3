import { type NavigationProp, type ParamListBase, useNavigation } from '@react-navigation/native';
import { addDays, type CalendarDate, getWeekStart, isCalendarDate } from '@runclub/domain/calendar';
import { formatWeek } from '@runclub/domain/date-format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../backend/use-club-clock';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface WeekSwitcherProps {
  weekStart: CalendarDate;
  onChange: (weekStart: CalendarDate) => void;
}

/** Keeps the week in the route's `params`. Without one, it is that of `defaultDate` or today. */
export function useWeekParam(
  params: { week?: string } | undefined,
  defaultDate?: CalendarDate,
): WeekSwitcherProps {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const today = useToday();
  const week = params?.week ?? '';
  const defaultWeekStart = getWeekStart(defaultDate ?? today);
  return {
    weekStart: isCalendarDate(week) ? getWeekStart(week) : defaultWeekStart,
    // The current week has no param, so that the screen moves on by itself on Monday.
    onChange: (weekStart) =>
      navigation.setParams({ week: weekStart === defaultWeekStart ? undefined : weekStart }),
  };
}

export function WeekSwitcher({ weekStart, onChange }: WeekSwitcherProps): ReactNode {
  const currentWeekStart = getWeekStart(useToday());
  const dates = (
    <Text variant="row" align="center">
      {formatWeek(weekStart)}
    </Text>
  );

  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        onPress={() => onChange(addDays(weekStart, -7))}
      />
      {weekStart === currentWeekStart ? (
        <View style={styles.week}>
          {dates}
          <Text variant="detail" color="muted">
            This week
          </Text>
        </View>
      ) : (
        <Touchable style={styles.week} onPress={() => onChange(currentWeekStart)}>
          {dates}
          <Text variant="label" color="accent">
            Back to this week
          </Text>
        </Touchable>
      )}
      <IconButton
        icon={ChevronRight}
        label="Next week"
        onPress={() => onChange(addDays(weekStart, 7))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
