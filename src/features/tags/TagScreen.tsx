import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { DeletedScreen } from '../../components/DeletedScreen';
import { ShelfScreen } from '../../components/item-list/ShelfScreen';
import { useTags } from '../../state/queries';
import type { ScreenProps } from '../../state/routes';

export function TagScreen({ route: { params } }: ScreenProps<'Tag'>): ReactNode {
  const { data: tags, isFetching } = useTags();
  const tag = tags?.find(({ id }) => id === params.tagId);
  if (tags && !isFetching && !tag) return <DeletedScreen noun="tag" />;
  return (
    <ShelfScreen
      title={tag?.name}
      shelf={params}
      icon={Tag}
      hint="Select items in the Library and choose Tag, or pick this tag as you save."
    />
  );
}
