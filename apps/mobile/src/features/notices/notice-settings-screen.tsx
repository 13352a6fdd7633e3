import { NOTICE_KINDS, type NoticeKind } from '@runclub/domain/notice';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Banner } from '../../ui/banner';
import { ListCard } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { NOTICE_KIND_ROWS } from './notice-kinds';
import { usePushPermission } from './use-push-permission';

const MAIN_ROW = { icon: Bell, title: 'Notifications', subtitle: 'Push, banners and email' };
const FALLBACK_TEXT = 'You get banners in the app, and important news by email.';

/** Without `kind`, the main toggle. */
function SettingRow({ kind, isOn }: { kind?: NoticeKind; isOn: boolean }): ReactNode {
  const update = useBackendMutation('updateNoticeSetting');
  return (
    <SwitchRow
      {...(kind ? NOTICE_KIND_ROWS[kind] : MAIN_ROW)}
      isOn={update.isPending ? update.variables.isEnabled : isOn}
      onChange={(isEnabled) => update.mutate({ kind, isEnabled })}
    />
  );
}

function PushStatus(): ReactNode {
  const permission = usePushPermission();
  if (permission === 'unsupported') {
    return <Banner message={`Push needs the phone app. ${FALLBACK_TEXT}`} />;
  }
  if (permission !== 'denied') return null;
  return (
    <Banner
      tone="warning"
      message={`Push is off on this phone. ${FALLBACK_TEXT}`}
      action={{ label: 'Settings', onPress: () => Linking.openSettings() }}
    />
  );
}

export function NoticeSettingsScreen(): ReactNode {
  const query = useBackendQuery('getNoticeSettings', {});
  const settings = query.data;

  return (
    <Screen query={query} skeletonHeights={[64, 420]}>
      {settings && (
        <ListCard>
          <SettingRow isOn={settings.isEnabled} />
        </ListCard>
      )}
      {settings?.isEnabled === false && (
        <Banner
          tone="warning"
          message="Nothing is sent to you, even when a practice is cancelled. The bell still lists everything."
        />
      )}
      {settings?.isEnabled && (
        <>
          <PushStatus />
          <Section title="Tell me about">
            <ListCard>
              {NOTICE_KINDS.map((kind) => (
                <SettingRow key={kind} kind={kind} isOn={!settings.mutedKinds.includes(kind)} />
              ))}
            </ListCard>
          </Section>
        </>
      )}
    </Screen>
  );
}
