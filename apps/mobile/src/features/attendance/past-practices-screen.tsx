import { useNavigation } from '@react-navigation/native';
import { PAST_PRACTICES_DAY_COUNT } from '@runclub/domain/attendance';
import { addDays } from '@runclub/domain/calendar';
import { formatDate, formatDayAndMonth } from '@runclub/domain/date-format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useToday } from '../../backend/use-club-clock';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function PastPracticesScreen(): ReactNode {
  const navigation = useNavigation();
  const [pageIndex, setPageIndex] = useState(0);
  const before = addDays(useToday(), -pageIndex * PAST_PRACTICES_DAY_COUNT);
  const query = useBackendQuery('listPastPractices', { before });

  const pager = (
    <Row gap="none">
      <Column fill>
        <Text variant="section" role="heading">
          {formatDayAndMonth(addDays(before, -PAST_PRACTICES_DAY_COUNT))} –{' '}
          {formatDayAndMonth(addDays(before, -1))}
        </Text>
      </Column>
      {pageIndex > 0 && (
        <Button label="Later" variant="plain" onPress={() => setPageIndex(pageIndex - 1)} />
      )}
      <Button label="Earlier" variant="plain" onPress={() => setPageIndex(pageIndex + 1)} />
    </Row>
  );

  return (
    <Screen query={query} header={pager}>
      {query.data?.practices.length === 0 && (
        <EmptyState icon={CalendarDays} message="No practices in these four weeks." />
      )}
      <ListCard>
        {query.data?.practices.map(({ id, title, date, time, cancelled, attendedCount }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={`${formatDate(date)} · ${time}`}
            trailing={
              cancelled ? (
                <Badge label="Cancelled" tone="danger" />
              ) : (
                <Badge label={`${attendedCount} came`} />
              )
            }
            onPress={() => navigation.navigate('Session', { practiceId: id })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
