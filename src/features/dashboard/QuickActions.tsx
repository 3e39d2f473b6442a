import Link from 'lucide-react-native/icons/link';
import Mic from 'lucide-react-native/icons/mic';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactNode, useState } from 'react';
import { PasteLinkSheet } from '../../components/PasteLinkSheet';
import { useNavigator } from '../../state/routes';
import { ActionBar } from '../../ui/ActionBar';

export function QuickActions(): ReactNode {
  const { navigate } = useNavigator();
  const [isPasting, setPasting] = useState(false);
  return (
    <>
      <ActionBar
        actions={[
          { icon: Link, label: 'Paste link', onPress: () => setPasting(true) },
          { icon: ScanLine, label: 'Scan', onPress: () => navigate('Scanner') },
          { icon: Mic, label: 'Record memo', onPress: () => navigate('Recorder') },
          { icon: SquarePen, label: 'New note', onPress: () => navigate('Note', {}) },
        ]}
      />
      {isPasting && <PasteLinkSheet onClose={() => setPasting(false)} />}
    </>
  );
}
