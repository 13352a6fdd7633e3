import { useNavigation } from '@react-navigation/native';
import type { Notice } from '@runclub/contract/features/notices';
import { formatTimeAgo } from '@runclub/domain/date-format';
import { formatNoticeBody } from '@runclub/domain/notice';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useClubClock } from '../../backend/use-club-clock';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsInitialRender } from '../../ui/use-is-initial-render';
import { NOTICE_KIND_ROWS } from './notice-kinds';
import { useOpenNotice } from './use-open-notice';

/** Enough to fill a phone's screen. */
const INITIAL_NOTICE_COUNT = 9;

function NoticeRow({ notice, onPress }: { notice: Notice; onPress: () => void }): ReactNode {
  const clock = useClubClock();
  const { kind, title, createdAt, isRead } = notice;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon source={NOTICE_KIND_ROWS[kind].icon} color={isRead ? 'muted' : 'accent'} size={22} />
      <Column fill gap="xs">
        <Text variant="row">{title}</Text>
        <Text variant="detail">{formatNoticeBody(notice)}</Text>
        <Row justify="space-between">
          <Text variant="detail" color="muted">
            {formatTimeAgo(new Date(createdAt), clock.getNow())}
          </Text>
          {!isRead && <Badge tone="accent" label="New" />}
        </Row>
      </Column>
    </Touchable>
  );
}

export function NoticesScreen(): ReactNode {
  const navigation = useNavigation();
  const openNotice = useOpenNotice();
  const query = useBackendQuery('listNotices', {});
  const marking = useBackendMutation('markNoticesRead');
  const notices = query.data?.notices ?? [];
  const shownNotices = useIsInitialRender() ? notices.slice(0, INITIAL_NOTICE_COUNT) : notices;
  const unreadIds = notices.filter((notice) => !notice.isRead).map((notice) => notice.id);

  const settingsAction = {
    label: 'Notification settings',
    onPress: () => navigation.navigate('NoticeSettings'),
  };
  const markAllButton = (
    <Button
      label="Mark all as read"
      icon={CheckCheck}
      onPress={() => marking.mutate({ noticeIds: unreadIds })}
      isBusy={marking.isPending}
    />
  );

  return (
    <Screen query={query} footer={unreadIds.length > 0 && markAllButton}>
      {query.data && notices.length === 0 && (
        <EmptyState
          icon={Bell}
          message="Nothing yet. Reminders, changes and announcements show up here."
          action={settingsAction}
        />
      )}
      {notices.length > 0 && (
        <>
          <ListCard>
            {shownNotices.map((notice) => (
              <NoticeRow
                key={notice.id}
                notice={notice}
                onPress={() => openNotice({ noticeId: notice.id, path: notice.path })}
              />
            ))}
          </ListCard>
          <Button {...settingsAction} variant="plain" />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, padding: space.lg, borderRadius: radius.card },
});
