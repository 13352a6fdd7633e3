import { useLinkTo } from '@react-navigation/native';
import type { PushData } from '@runclub/contract/features/notices';
import { useBackendMutation } from '../../backend/use-backend-mutation';

/** Returns a function that opens a notice's screen and marks the notice read. */
export function useOpenNotice(): (target: PushData) => void {
  const linkTo = useLinkTo();
  // Offline the screen still opens, and the notice stays unread without an error toast.
  const marking = useBackendMutation('markNoticesRead', { hasInlineError: true });

  return ({ noticeId, path }) => {
    try {
      linkTo(path);
    } catch {
      // The server can name a screen that an older build of the app does not have.
      linkTo('/notices');
    }
    marking.mutate({ noticeIds: [noticeId] });
  };
}
