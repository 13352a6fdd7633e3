import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { getQueryKey } from '../../backend/query-options';
import { useDevice } from '../../device/device';
import { NoticeBanner } from './notice-banner';
import { useBannerNotice } from './use-banner-notice';
import { useOpenNotice } from './use-open-notice';
import { usePushRegistration } from './use-push-registration';

/** Mounted once while signed in, over the screens. */
export function NoticeListener(): ReactNode {
  const { push } = useDevice();
  const queryClient = useQueryClient();
  const openNotice = useOpenNotice();
  const openPush = useEffectEvent(openNotice);
  const { notice, dismissBanner } = useBannerNotice();
  usePushRegistration();

  useEffect(() => {
    void push.takeLaunchPush().then((data) => data && openPush(data));
    return push.subscribe({
      onOpen: (data) => openPush(data),
      onReceive: () =>
        void queryClient.invalidateQueries({ queryKey: getQueryKey('getUnreadNotices', {}) }),
    });
  }, [push, queryClient]);

  if (!notice) return null;
  return (
    <NoticeBanner
      notice={notice}
      onDismiss={dismissBanner}
      onOpen={() => {
        dismissBanner();
        openNotice({ noticeId: notice.id, path: notice.path });
      }}
    />
  );
}
