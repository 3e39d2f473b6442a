import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Icon } from './Icon';

export function Tick({ checked }: { checked?: boolean }): ReactNode {
  return <Icon icon={checked ? CircleCheck : Circle} tone={checked ? 'accent' : 'muted'} />;
}
