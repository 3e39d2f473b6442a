import type { ReactNode } from 'react';
import { type Action, ActionBar } from './ActionBar';
import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';

export interface MenuEntry extends RowProps {
  label: string;
  onPress: () => void;
  /** The menu is not closed first, as when the entry leads to a further sheet of the same flow. */
  keepsOpen?: boolean;
}

/** An entry that does not apply can be left as `false`. */
export type MenuEntries = readonly (MenuEntry | false | null | undefined)[];

interface Props {
  title: string;
  /** The commonest actions, side by side above the entries. */
  shortcuts?: readonly Action[];
  entries: MenuEntries;
  onClose: () => void;
}

export function Menu({ title, shortcuts, entries, onClose }: Props): ReactNode {
  function closing<Entry extends MenuEntry>(entry: Entry): Entry {
    const onPress = (): void => {
      if (!entry.keepsOpen) onClose();
      entry.onPress();
    };
    return { ...entry, onPress };
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {shortcuts && <ActionBar actions={shortcuts.map(closing)} />}
      {entries.map((entry) => entry && <Row key={entry.label} {...closing(entry)} />)}
    </Sheet>
  );
}
