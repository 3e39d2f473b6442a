import { useCallback, useState } from 'react';
import { useBackKey } from '../../ui/use-back-key';

export interface Selection {
  /** Null unless the owner is selecting. */
  chosen: ReadonlySet<number> | null;
  choose: (ids: readonly number[]) => void;
  toggle: (item: { id: number }) => void;
  end: () => void;
}

export function useSelection(): Selection {
  const [chosen, setChosen] = useState<ReadonlySet<number> | null>(null);
  const end = (): void => setChosen(null);
  useBackKey(end, chosen !== null);
  const toggle = useCallback(({ id }: { id: number }) => {
    setChosen((before) => {
      const after = new Set(before);
      return after.delete(id) ? after : after.add(id);
    });
  }, []);
  return { chosen, choose: (ids) => setChosen(new Set(ids)), toggle, end };
}
