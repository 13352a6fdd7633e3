import type { ScheduledPractice } from '@runclub/contract/features/practices';
import type { CalendarDate } from '@runclub/domain/calendar';
import { formatRelativeDay } from '@runclub/domain/date-format';
import type { ReactElement, ReactNode } from 'react';
import { SectionList } from 'react-native';
import { useToday } from '../../backend/use-club-clock';
import { ListCardSlice } from '../../ui/card';
import { type QueryState, QueryStatus } from '../../ui/query-status';
import { getColumnStyle, useRefreshControl } from '../../ui/screen';
import { Text } from '../../ui/text';
import { createThemedStyles, space } from '../../ui/theme';
import { PracticeRow } from './practice-row';

interface Day {
  key: CalendarDate;
  data: ScheduledPractice[];
}

function groupByDay(practices: ScheduledPractice[]): Day[] {
  const dates = [...new Set(practices.map((practice) => practice.date))];
  return dates.map((date) => ({
    key: date,
    data: practices.filter((practice) => practice.date === date),
  }));
}

interface PracticeListProps {
  query: QueryState;
  practices: ScheduledPractice[];
  empty: ReactElement;
  footer?: ReactElement;
}

export function PracticeList({ query, practices, empty, footer }: PracticeListProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const isLoaded = query.data !== undefined;

  return (
    <SectionList
      sections={groupByDay(practices)}
      stickySectionHeadersEnabled
      initialNumToRender={20}
      refreshControl={useRefreshControl(query)}
      contentContainerStyle={[getColumnStyle(), styles.content]}
      ListHeaderComponent={<QueryStatus query={query} skeletonHeights={[136, 68, 68, 68]} />}
      ListEmptyComponent={isLoaded ? empty : null}
      ListFooterComponent={isLoaded ? footer : null}
      renderSectionHeader={({ section }) => (
        <Text
          variant="label"
          color={section.key === today ? 'accent' : 'muted'}
          role="heading"
          style={styles.heading}
        >
          {formatRelativeDay(section.key, today)}
        </Text>
      )}
      renderItem={({ item, index, section }) => (
        <ListCardSlice isFirst={index === 0} isLast={index === section.data.length - 1}>
          <PracticeRow practice={item} />
        </ListCardSlice>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingBottom: space.xl },
  heading: { paddingTop: space.lg, paddingBottom: space.sm, backgroundColor: colors.page },
}));
