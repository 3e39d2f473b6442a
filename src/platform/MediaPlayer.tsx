import { type ReactNode, type Ref, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';

export type PlayerHandle = VideoRef;

interface Props {
  ref: Ref<PlayerHandle>;
  /** A local file that is not a playlist. */
  uri: string;
  isPlaying: boolean;
  rate: number;
  /** Sound goes on when the screen is off, and video waits. */
  isSound: boolean;
  /** The duration is null when the file does not tell it. A browser calls again once it knows. */
  onReady: (durationSec: number | null) => void;
  onTime: (seconds: number) => void;
  /** The system paused it: a call came, or the headphones were pulled out. */
  onInterrupted: () => void;
  onEnd: () => void;
  onFailure: () => void;
}

/** Plays sound or video, filling its parent, without controls of its own. */
export function MediaPlayer({
  ref,
  uri,
  isPlaying,
  rate,
  isSound,
  onReady,
  onTime,
  onInterrupted,
  onEnd,
  onFailure,
}: Props): ReactNode {
  return (
    <Video
      ref={ref}
      source={useMemo(() => ({ uri }), [uri])}
      paused={!isPlaying}
      rate={rate}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      playWhenInactive
      playInBackground={isSound}
      preventsDisplaySleepDuringVideoPlayback={!isSound}
      onLoad={({ duration }) => onReady(duration > 0 && Number.isFinite(duration) ? duration : null)}
      onProgress={({ currentTime }: { currentTime: number }) => onTime(currentTime)}
      onAudioBecomingNoisy={onInterrupted}
      onAudioFocusChanged={({ hasAudioFocus }) => hasAudioFocus || onInterrupted()}
      // iOS sends neither of those two. Android would send this one while it buffers, too.
      onPlaybackStateChanged={(state) => {
        if (Platform.OS === 'ios' && !state.isPlaying && !state.isSeeking) onInterrupted();
      }}
      onEnd={onEnd}
      onError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
