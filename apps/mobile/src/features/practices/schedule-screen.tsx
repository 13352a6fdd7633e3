import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { getColumnStyle, ScreenFrame } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PracticeList } from './practice-list';
import { formatTimeZone } from './practice-text';

export function ScheduleScreen(): ReactNode {
  const navigation = useNavigation();
  const { club, permissions } = useAccount();
  const query = useBackendQuery('schedule', {});

  const newPracticeButton = (
    <Button
      label="New practice"
      icon={Plus}
      variant="primary"
      onPress={() => navigation.navigate('NewPractice')}
    />
  );
  const laterButton = (
    <Button
      label="Later practices"
      variant="plain"
      onPress={() => navigation.navigate('LaterPractices')}
    />
  );

  return (
    <ScreenFrame footer={permissions.coach && newPracticeButton}>
      <Column style={getColumnStyle()}>
        <Text variant="detail" color="muted">
          The next four weeks, in {formatTimeZone(club.timeZone)}
        </Text>
      </Column>
      <PracticeList
        query={query}
        practices={query.data?.practices ?? []}
        empty={
          <EmptyState
            icon={CalendarDays}
            message="No practices scheduled yet."
            action={{ label: 'Check again', onPress: query.refetch }}
          />
        }
        footer={permissions.coach ? laterButton : undefined}
      />
    </ScreenFrame>
  );
}
