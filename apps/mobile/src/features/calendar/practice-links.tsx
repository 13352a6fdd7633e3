import type { PracticeSummary } from '@runclub/contract/features/practices';
import { useMutation } from '@tanstack/react-query';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useApi } from '../../backend/session';
import { useErrorToast } from '../../backend/use-error-toast';
import { useDevice } from '../../device/device';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useOpenExternalApp } from './use-open-external-app';

const MAP_SEARCH_URL = Platform.select({
  ios: 'https://maps.apple.com/?q=',
  android: 'geo:0,0?q=',
  default: 'https://www.google.com/maps/search/?api=1&query=',
});

/** Hands a practice to the device's maps and calendar apps. */
export function PracticeLinks({ practice }: { practice: PracticeSummary }): ReactNode {
  const api = useApi();
  const { openWebPage } = useDevice();
  const showError = useErrorToast();
  const openMaps = useOpenExternalApp('No maps app could be opened');
  const eventImport = useMutation({
    // Opened as a web address, because the iOS share sheet does not offer Calendar for a file.
    async mutationFn() {
      const { url } = await api.call('getCalendarEvent', { practiceId: practice.id });
      await openWebPage(url);
    },
    onError: showError,
  });

  return (
    <ListCard>
      <ListRow
        icon={MapPin}
        title={practice.locationText}
        subtitle="Open in maps"
        onPress={() => openMaps(MAP_SEARCH_URL + encodeURIComponent(practice.locationText))}
      />
      {!practice.cancelled && (
        <ListRow icon={CalendarPlus} title="Add to calendar" onPress={eventImport.mutate} />
      )}
    </ListCard>
  );
}
