import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from 'react';
import { getQueryKey } from '../../backend/query-options';
import { useDevice } from '../../device/device';
import { ScreenBannerContext } from '../../ui/screen';
import { NoticeBanner } from './notice-banner';
import { useBannerNotice } from './use-banner-notice';
import { useOpenNotice } from './use-open-notice';
import { usePushRegistration } from './use-push-registration';

function PushListener(): ReactNode {
  const { push } = useDevice();
  const queryClient = useQueryClient();
  const openPush = useEffectEvent(useOpenNotice());
  usePushRegistration();

  useEffect(() => {
    void push.takeLaunchPush().then((data) => data && openPush(data));
    return push.subscribe({
      onOpen: (data) => openPush(data),
      onReceive: () =>
        void queryClient.invalidateQueries({ queryKey: getQueryKey('getUnreadNotices', {}) }),
    });
  }, [push, queryClient]);

  return null;
}

/** Handles pushes, and gives the screens the banner of each new notice. */
export function NoticeProvider({
  isSignedIn,
  children,
}: PropsWithChildren<{ isSignedIn: boolean }>): ReactNode {
  const { notice, dismissBanner } = useBannerNotice(isSignedIn);
  return (
    <ScreenBannerContext
      value={notice && <NoticeBanner notice={notice} onDismiss={dismissBanner} />}
    >
      {children}
      {isSignedIn && <PushListener />}
    </ScreenBannerContext>
  );
}
