/** The lazy chunk that holds expo-video. */
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface VideoPlayerProps {
  url: string;
  onError: () => void;
}

/** Loops from the start, muted, so that the runner's own music keeps playing. */
export default function VideoPlayer({ url, onError }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
  });

  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => {
      if (status === 'error') onError();
    });
    return () => subscription.remove();
  }, [onError, player]);

  // Only the first readiness starts playback: a later one, after a seek, must not undo a pause.
  useEffect(() => {
    if (player.status === 'readyToPlay') return player.play();
    const subscription = player.addListener('statusChange', ({ status }) => {
      if (status !== 'readyToPlay') return;
      subscription.remove();
      player.play();
    });
    return () => subscription.remove();
  }, [player]);

  // Suspense builds views well before it mounts them. A browser would start loading in between, and
  // the player would miss an early error, so the video view waits for its container.
  const [container, setContainer] = useState<View | null>(null);
  return (
    <View ref={setContainer} style={styles.fill}>
      {container && (
        <VideoView
          player={player}
          contentFit="contain"
          playsInline
          fullscreenOptions={{ enable: true }}
          style={styles.fill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
