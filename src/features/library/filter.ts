import { atom } from 'jotai';
import type { ItemView } from '../../core/items/list-items';

export const filterAtom = atom<ItemView>({});

/** Whether anything but the Archived toggle narrows the list. */
export function isFiltered({ types, origins, favorite, unread, maxMinutes }: ItemView): boolean {
  return [types?.length, origins?.length, favorite, unread, maxMinutes].some(Boolean);
}
