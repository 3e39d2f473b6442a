// expo-audio's native half. The microphone hears only what a test says to it with `speakFor`.
import { randomUUID } from 'node:crypto';
import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { makeSilentAdts } from '../../support/make-media';
import { folders, isIos, pathOf, phoneState, uriOf } from '../support/phone';

export const microphone = phoneState(() => ({
  isAllowed: true,
  isBusy: false,
  /** The audio mode, which iOS needs for recording. */
  allowsRecording: false,
  recorder: null as AudioRecorder | null,
}));

export function speakFor(seconds: number) {
  const recorder = microphone.recorder!;
  if (!recorder.isRecording) return;
  const heard = Math.min(seconds, recorder.limit - recorder.seconds);
  appendFileSync(pathOf(recorder.uri!), makeSilentAdts(heard));
  if ((recorder.seconds += heard) >= recorder.limit) void recorder.stop();
}

class AudioRecorder {
  uri: string | null = null;
  isRecording = false;
  seconds = 0;
  limit = Infinity;
  onStatus = (status: object): unknown => status;

  constructor(private options: { directory?: string; extension: string }) {
    microphone.recorder = this;
  }

  async prepareToRecordAsync() {
    if (microphone.isBusy || (this.uri && !isIos)) throw new Error('Failed to prepare the recorder');
    const folder = this.options.directory === 'document' ? folders.documents : folders.cache;
    const name = isIos
      ? `ExpoAudio/recording-${randomUUID().toUpperCase()}`
      : `Audio/recording-${randomUUID()}`;
    const path = join(folder, name + this.options.extension);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, '');
    this.uri = uriOf(path);
  }

  record(options?: { forDuration: number }) {
    if (isIos && !microphone.allowsRecording) throw new Error('Recording is not allowed');
    this.limit = options?.forDuration ?? this.limit;
    this.isRecording = true;
  }

  pause() {
    this.isRecording = false;
  }

  async stop() {
    Object.assign(this, { isRecording: false, seconds: 0 });
    this.onStatus({ isFinished: true, hasError: false, url: this.uri });
  }

  getStatus() {
    if (microphone.recorder !== this) throw new Error('The recorder has been released');
    return { isRecording: this.isRecording, durationMillis: this.seconds * 1000, metering: -20 };
  }

  addListener(_event: string, listener: (status: object) => void) {
    this.onStatus = listener;
  }

  release() {
    microphone.recorder = null;
  }
}

/** Decodes nothing: every file lasts 90 seconds, which it tells a moment after it was opened. */
class AudioPlayer {
  duration = 0;

  addListener(_event: string, listener: (status: object) => void) {
    setTimeout(listener, 0, { isLoaded: true, duration: 90 });
  }

  remove() {}
  release() {}
}

export default {
  AudioRecorder,
  AudioPlayer,
  requestRecordingPermissionsAsync: async () => ({ granted: microphone.isAllowed }),

  async setAudioModeAsync({ allowsRecording = false, playsInSilentMode = false }) {
    if (isIos && allowsRecording && !playsInSilentMode) throw new Error('Impossible audio mode');
    microphone.allowsRecording = allowsRecording;
  },
};
