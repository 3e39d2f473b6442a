import { useAtomValue } from 'jotai';
import { type ListedItem, readItemRows } from '../../core/items/item-rows';
import type { Playback } from '../../core/listening/track';
import { preferencesAtom } from '../../state/preferences';
import { useLibraryQuery } from '../../state/use-library-query';
import { formatMinutes } from '../../ui/format';

const SPOKEN_WORDS_PER_MINUTE = 170;

export function useListedItems(ids: number[]): ListedItem[] {
  const query = useLibraryQuery(['listening', ids], (library) => readItemRows(library, ids), ['items'], {
    keepPrevious: true,
  });
  return query.data ?? [];
}

/** The title of what is in the player, and the line under it: the time left, or what is wrong. */
export function usePlaying(playback: Playback): { title: string; status: string } {
  const [item] = useListedItems([playback.itemId]);
  const { ttsRate } = useAtomValue(preferencesAtom);
  const wordsLeft = (item?.wordCount ?? 0) * (1 - playback.progress);
  const timeLeft = `${formatMinutes((wordsLeft * 60) / SPOKEN_WORDS_PER_MINUTE / ttsRate)} left`;
  return { title: item?.title ?? ' ', status: describeProblem(playback) ?? (item ? timeLeft : ' ') };
}

function describeProblem({ problem, voices }: Playback): string | null {
  if (problem === null) return null;
  if (problem === 'speech-failed') {
    return 'The voice could not speak. Download it in the system’s speech settings, or choose another.';
  }
  return voices.length === 0
    ? 'This device has no offline voice for this language. Add one in the system’s speech settings.'
    : 'No voice for this language is known to work offline. You can choose one in the player’s options.';
}
