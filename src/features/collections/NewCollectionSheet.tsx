import type { ReactNode } from 'react';
import { TextSheet } from '../../components/TextSheet';
import type { CollectionNode } from '../../core/collections/collection-tree';
import { createCollection } from '../../core/collections/collections';

export function NewCollectionSheet({
  parent,
  onClose,
}: {
  parent?: CollectionNode;
  onClose: () => void;
}): ReactNode {
  return (
    <TextSheet
      title={parent ? `New collection in “${parent.name}”` : 'New collection'}
      label="Name"
      saveLabel="Create"
      save={(library, name) => createCollection(library, name, parent?.id)}
      onClose={onClose}
    />
  );
}
