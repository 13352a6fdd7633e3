import VideoOff from 'lucide-react-native/icons/video-off';
import { lazy, type ReactNode, Suspense, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ActivityIndicator, View } from 'react-native';
import { useBackend } from '../../backend/backend';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useQuerySnapshot } from '../../backend/use-query-snapshot';
import { Banner } from '../../ui/banner';
import { createThemedStyles, radius, useColors } from '../../ui/theme';

const VideoPlayer = lazy(() => import('./video-player'));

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
  const [hasFailed, setFailed] = useState(false);

  if (hasFailed || (error && !data)) {
    return (
      <Banner
        icon={VideoOff}
        message="The video didn’t load. Videos need a connection."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }

  const spinner = <ActivityIndicator aria-label="Loading video" color={colors.muted} />;
  const markFailed = (): void => setFailed(true);
  return (
    <View style={styles.frame}>
      <ErrorBoundary fallback={null} onError={markFailed}>
        <Suspense fallback={spinner}>
          {data ? <VideoPlayer url={serverUrl + data.path} onError={markFailed} /> : spinner}
        </Suspense>
      </ErrorBoundary>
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
