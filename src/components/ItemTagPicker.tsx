import type { ReactNode } from 'react';
import { tagItems, untagItems } from '../core/tags/item-tags';
import { readTagsInUse } from '../core/tags/read-tags';
import { useTags } from '../state/queries';
import { useAction } from '../state/use-action';
import { useLibraryQuery } from '../state/use-library-query';
import { Sheet } from '../ui/Sheet';
import { withWaitToast } from '../ui/toast';
import { Loaded } from './Loaded';
import { TagPicker } from './TagPicker';

/** Changes the tags of saved items, each tap at once. */
export function ItemTagPicker({
  itemIds,
  onClose,
}: {
  itemIds: readonly number[];
  onClose: () => void;
}): ReactNode {
  const act = useAction();
  const inUse = useLibraryQuery(
    ['tags-in-use', itemIds.join()],
    (library) => readTagsInUse(library, itemIds),
    ['tags'],
  );
  // Asked for now, so that the picker need not be drawn twice.
  useTags();
  if (inUse.error) {
    return (
      <Sheet title="Tags" onClose={onClose}>
        <Loaded query={inUse} />
      </Sheet>
    );
  }
  return (
    inUse.data && (
      <TagPicker
        chosen={inUse.data.byAll}
        partly={inUse.data.bySome}
        onChange={(tagId, isChosen) =>
          act((library) =>
            withWaitToast(
              isChosen ? tagItems(library, itemIds, [tagId]) : untagItems(library, itemIds, tagId),
            ),
          )
        }
        onClose={onClose}
      />
    )
  );
}
