import { setStringAsync } from 'expo-clipboard';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { Card, ListCard } from '../../ui/card';
import { useDialog } from '../../ui/dialog';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useOpenExternalApp } from './use-open-external-app';

/** Android has no handler for `webcal:`, so it subscribes through Google Calendar's web page. */
function getSubscriptionUrl(feedUrl: string): string {
  const webcalUrl = feedUrl.replace(/^https?:/, 'webcal:');
  return Platform.OS === 'android'
    ? `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcalUrl)}`
    : webcalUrl;
}

function FeedAddress({ url }: { url: string }): ReactNode {
  const dialog = useDialog();
  const { showToast } = useDevice();
  const reset = useBackendMutation('resetCalendarFeed', { successMessage: 'Address reset' });

  async function copyAddress(): Promise<void> {
    const isCopied = await setStringAsync(url);
    showToast(
      isCopied
        ? { kind: 'success', message: 'Address copied' }
        : { kind: 'error', message: 'Select the address to copy it' },
    );
  }

  async function confirmReset(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Reset the address?',
      message: 'Calendars that use the old address stop updating, until you subscribe again.',
      confirmLabel: 'Reset address',
    });
    if (isConfirmed) reset.mutate({});
  }

  return (
    <>
      <Card>
        <Column gap="xs">
          <Text variant="row">Your private address</Text>
          <Text variant="detail" color="muted">
            If Subscribe opens nothing, paste this where your calendar app adds a calendar from a
            URL.
          </Text>
        </Column>
        <Text variant="detail" selectable>
          {url}
        </Text>
        <Button label="Copy address" icon={Copy} onPress={copyAddress} />
      </Card>
      <ListCard>
        <ListRow
          icon={RotateCcw}
          title="Reset address"
          subtitle="Anyone who has it can see when and where your family trains, without names"
          trailing={null}
          onPress={confirmReset}
        />
      </ListCard>
    </>
  );
}

export function CalendarFeedScreen(): ReactNode {
  const query = useBackendQuery('getCalendarFeed', {});
  const openCalendar = useOpenExternalApp('No calendar app answered. Copy the address instead.');
  const url = query.data?.url;

  return (
    <Screen
      query={query}
      skeletonHeights={[220, 84]}
      header={
        <Column gap="xs">
          <Text variant="title" role="heading">
            Your bookings, in your calendar
          </Text>
          <Text color="muted">
            Subscribe once, and your family’s practices appear by themselves. Calendar apps can take
            hours to show a change.
          </Text>
        </Column>
      }
      footer={
        url && (
          <Button
            label="Subscribe"
            icon={CalendarSync}
            variant="primary"
            onPress={() => openCalendar(getSubscriptionUrl(url))}
          />
        )
      }
    >
      {url !== undefined && <FeedAddress url={url} />}
    </Screen>
  );
}
