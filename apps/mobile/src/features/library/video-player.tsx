/** The lazy chunk that holds expo-video. */
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';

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

  // A load can fail before a passive effect has run, and the error would be missed.
  useLayoutEffect(() => {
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

  return (
    <VideoView
      player={player}
      contentFit="contain"
      playsInline
      fullscreenOptions={{ enable: true }}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
