// expo-audio's player and audio mode, as far as they bear on playing under a locked screen.
import { EventEmitter } from 'node:events';
import type { AudioMode } from 'expo-audio';
import { toBackground } from './life-cycle';
import { phoneState } from './phone';

export const audio = phoneState(() => ({ mode: {} as Partial<AudioMode>, player: null as Player | null }));

/** The lock screen's buttons, a headset and a call all act on the player itself. */
class Player extends EventEmitter {
  currentStatus = { timeControlStatus: 'paused' };
  lockScreen: { title: string } | null = null;

  play = () => this.become('playing');
  pause = () => this.become('paused');
  setActiveForLockScreen = (_: true, metadata: { title: string }) => (this.lockScreen = metadata);
  clearLockScreenControls = () => (this.lockScreen = null);
  remove = () => {};
  release = () => (audio.player = null);

  private become(timeControlStatus: string) {
    const status = (this.currentStatus = { timeControlStatus });
    setTimeout(() => this.emit('playbackStatusUpdate', status));
  }
}

export const playerFunctions = {
  createAudioPlayer: () => (audio.player = new Player()),
  setAudioModeAsync: async (mode: AudioMode) => void (audio.mode = mode),
};

export function lockScreen() {
  toBackground();
  if (!audio.mode.shouldPlayInBackground) audio.player?.pause();
}
