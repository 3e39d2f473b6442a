import type { Library } from '../core/db/library';
import { readItem } from '../core/items/read-item';
import type { Player } from '../core/listening/player';
import type { Playback } from '../core/listening/track';
import { createSpeechSession } from '../platform/speech-session';
import { showFailure } from './failure';

/** With the app lock on, `hidesTitle` keeps what is playing from whoever picks the phone up. */
type Show = (playback: Playback | null, hidesTitle: boolean) => void;

/** Lets the system's media controls drive the player. Call the result whenever playback changes. */
export function connectLockScreen(library: Library, player: Player): Show {
  const showNowPlaying = createSpeechSession((isPlaying) => (isPlaying ? player.resume() : player.pause()));
  let shown: Playback | null = null;

  async function show(playback: Playback | null, hidesTitle: boolean): Promise<void> {
    const item = playback && !hidesTitle ? await readItem(library, playback.itemId) : null;
    if (playback !== shown) return;
    await showNowPlaying(
      playback && { title: item?.title ?? 'Reading aloud', isPlaying: playback.isPlaying },
    );
  }

  return (playback, hidesTitle) => {
    if (playback?.itemId === shown?.itemId && playback?.isPlaying === shown?.isPlaying) return;
    shown = playback;
    show(playback, hidesTitle).catch(showFailure);
  };
}
