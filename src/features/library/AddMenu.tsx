import FilePlus from 'lucide-react-native/icons/file-plus';
import Images from 'lucide-react-native/icons/images';
import Link from 'lucide-react-native/icons/link';
import Mic from 'lucide-react-native/icons/mic';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactNode, useState } from 'react';
import { PasteLinkSheet } from '../../components/PasteLinkSheet';
import { pickFiles, pickFromGallery } from '../../platform/pick-files';
import { useNavigator } from '../../state/routes';
import { useAddFiles } from '../../state/use-saving';
import { Menu } from '../../ui/Menu';

export function AddMenu({ onClose }: { onClose: () => void }): ReactNode {
  const [isPasting, setPasting] = useState(false);
  const navigator = useNavigator();
  const addFiles = useAddFiles();

  if (isPasting) return <PasteLinkSheet onClose={onClose} />;
  return (
    <Menu
      title="Add"
      onClose={onClose}
      entries={[
        { icon: Link, label: 'Paste link', keepsOpen: true, onPress: () => setPasting(true) },
        { icon: Images, label: 'Photos and videos', onPress: () => addFiles(pickFromGallery) },
        { icon: FilePlus, label: 'Files', onPress: () => addFiles(() => pickFiles({ multiple: true })) },
        { icon: ScanLine, label: 'Scan', onPress: () => navigator.navigate('Scanner') },
        { icon: Mic, label: 'Record memo', onPress: () => navigator.navigate('Recorder') },
        { icon: SquarePen, label: 'New note', onPress: () => navigator.navigate('Note', {}) },
      ]}
    />
  );
}
