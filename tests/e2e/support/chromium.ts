import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Undefined leaves the choice to Playwright's own download. */
export function findChromiumOnPath(): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  return NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

/** Has a fake camera and microphone, which a test allows with `permissions: ['camera', 'microphone']`. */
export const CHROMIUM = {
  executablePath: findChromiumOnPath(),
  args: ['--use-fake-device-for-media-stream', '--autoplay-policy=no-user-gesture-required', '--disable-gpu'],
} satisfies LaunchOptions;

/** For `test.use({ launchOptions })`: the camera shows a .y4m or .mjpeg file, the microphone hears a .wav. */
export function chromiumWithMedia({
  camera,
  microphone,
}: {
  camera?: string;
  microphone?: string;
}): LaunchOptions {
  const args = [...CHROMIUM.args];
  if (camera) args.push(`--use-file-for-fake-video-capture=${camera}`);
  if (microphone) args.push(`--use-file-for-fake-audio-capture=${microphone}`);
  return { ...CHROMIUM, args };
}
