import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';

import { holdAudioSession } from './audioSession';

/** A file on the phone, or a signed-in address to stream from. */
export interface ClipSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface ClipControls {
  play: () => void;
  pause: () => void;
  seekTo: (positionMs: number) => void;
}

export type ClipPhase = 'loading' | 'playing' | 'paused' | 'failed';

export interface ClipListener {
  onOpen: (controls: ClipControls) => void;
  onClose: () => void;
  onPhase: (phase: ClipPhase) => void;
  onPosition: (positionMs: number) => void;
  onEnd: () => void;
}

export interface ClipViewProps {
  source: ClipSource;
  listener: ClipListener;
}

const POSITION_EVERY_SECONDS = 0.2;

/** A clip's moving picture, filling its parent. It starts paused, and unmounting ends its player. */
export function ClipView({ source, listener }: ClipViewProps) {
  const player = useVideoPlayer(source, setUp);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const phase = status === 'error' ? 'failed' : phaseOf(isPlaying, status === 'loading');

  useEffect(() => {
    const controls = controlsOf(player);
    listener.onOpen(controls);
    return controls.letGoOfSound;
  }, [listener, player]);
  // Before the library releases the player, after which any call to it throws.
  useLayoutEffect(() => () => listener.onClose(), [listener]);
  useEffect(() => listener.onPhase(phase), [listener, phase]);
  useEventListener(player, 'timeUpdate', ({ currentTime }) =>
    listener.onPosition(currentTime * 1000),
  );
  useEventListener(player, 'playToEnd', () => listener.onEnd());

  return (
    <VideoView
      player={player}
      nativeControls={false}
      playsInline
      allowsVideoFrameAnalysis={false}
      // Android's usual surface ignores a sheet's corners and the app lock's cover.
      surfaceType="textureView"
      style={styles.picture}
    />
  );
}

function setUp(player: VideoPlayer) {
  player.timeUpdateEventInterval = POSITION_EVERY_SECONDS;
  // AirPlay would hand a television an address that it can't sign in to.
  player.allowsExternalPlayback = false;
}

function phaseOf(isPlaying: boolean, isLoading: boolean): ClipPhase {
  if (isPlaying) return 'playing';
  return isLoading ? 'loading' : 'paused';
}

function controlsOf(player: VideoPlayer) {
  // Held from the first play, so that a voice note's end doesn't silence it and music resumes after.
  let audioSession: Promise<(() => void) | void> | undefined;
  return {
    play() {
      audioSession ??= holdAudioSession().catch(console.warn);
      player.play();
    },
    pause: () => player.pause(),
    seekTo: (positionMs: number) => void (player.currentTime = positionMs / 1000),
    letGoOfSound: () => void audioSession?.then((letGo) => letGo?.()),
  };
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
