import type { Library } from '../core/db/library';
import { readItem } from '../core/items/read-item';
import type { Player } from '../core/listening/player';
import type { Playback } from '../core/listening/track';
import { createSpeechSession } from '../platform/speech-session';
import { showFailure } from './failure';

/** With the app lock on, `hidesTitle` keeps what is playing from whoever picks the phone up. */
type Show = (playback: Playback | null, hidesTitle: boolean) => void;

/** Lets the system's media controls drive the player. Call the result whenever its arguments change. */
export function connectLockScreen(library: Library, player: Player): Show {
  const showNowPlaying = createSpeechSession((isPlaying) => (isPlaying ? player.resume() : player.pause()));
  let latest = '';

  async function show(playback: Playback | null, hidesTitle: boolean): Promise<void> {
    const key = playback ? [playback.itemId, playback.isPlaying, hidesTitle].join() : '';
    if (key === latest) return;
    latest = key;
    const item = playback && !hidesTitle ? await readItem(library, playback.itemId) : null;
    if (key !== latest) return;
    await showNowPlaying(
      playback && { title: item?.title ?? 'Reading aloud', isPlaying: playback.isPlaying },
    );
  }

  return (playback, hidesTitle) => void show(playback, hidesTitle).catch(showFailure);
}
