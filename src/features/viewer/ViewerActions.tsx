import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { ItemMenu } from '../../components/ItemMenu';
import type { Item } from '../../core/db/schema';
import { useShareFile } from '../../state/use-share-file';
import { IconButton } from '../../ui/IconButton';

export function ViewerActions({ item }: { item: Item }): ReactNode {
  const shareFile = useShareFile();
  const [isMenuOpen, setMenuOpen] = useState(false);
  return (
    <>
      {item.filePath !== null && (
        <IconButton icon={Share} label="Share file" onPress={() => shareFile(item, 'share')} />
      )}
      <IconButton icon={Ellipsis} label="More" onPress={() => setMenuOpen(true)} />
      {isMenuOpen && <ItemMenu item={item} onClose={() => setMenuOpen(false)} />}
    </>
  );
}
