import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useBackend } from '../../backend/backend';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useQuerySnapshot } from '../../backend/use-query-snapshot';
import { Banner } from '../../ui/banner';
import { createLazyComponentHook } from '../../ui/lazy-component';
import { createThemedStyles, radius, useColors } from '../../ui/theme';

const useVideoPlayerComponent = createLazyComponentHook(() => import('./video-player'));

function PlaybackAttempt({
  videoId,
  onRetry,
}: {
  videoId: string;
  onRetry: () => void;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { serverUrl } = useBackend();
  // A cached path may have expired, and a renewed one would restart the video.
  const { data, error } = useQuerySnapshot(useBackendQuery('getVideoPath', { videoId }));
  const { component: VideoPlayer, hasFailed: hasDownloadFailed } = useVideoPlayerComponent();
  const [hasPlaybackFailed, setPlaybackFailed] = useState(false);

  if (hasDownloadFailed || hasPlaybackFailed || (error && !data)) {
    return (
      <Banner
        icon={VideoOff}
        message="The video didn’t load. Videos need a connection."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }

  return (
    <View style={styles.frame}>
      {VideoPlayer && data ? (
        <VideoPlayer url={serverUrl + data.path} onError={() => setPlaybackFailed(true)} />
      ) : (
        <ActivityIndicator aria-label="Loading video" color={colors.muted} />
      )}
    </View>
  );
}

export function ExerciseVideo({ videoId }: { videoId: string }): ReactNode {
  const [retryCount, setRetryCount] = useState(0);
  return (
    <PlaybackAttempt
      key={`${videoId}:${retryCount}`}
      videoId={videoId}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 4 / 3,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.mutedTint,
  },
}));
