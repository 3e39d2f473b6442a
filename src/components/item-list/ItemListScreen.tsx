import { atom, useAtom } from 'jotai';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ItemOrder, type ItemView, listItemIds } from '../../core/items/list-items';
import { outOfReach } from '../../platform/focus';
import { useAction } from '../../state/use-action';
import { Button } from '../../ui/Button';
import { formatNumber } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { Menu } from '../../ui/Menu';
import { Screen } from '../../ui/Screen';
import type { TopBarProps } from '../../ui/TopBar';
import { ItemList } from './ItemList';
import { SelectionActions } from './SelectionActions';
import { useSelection } from './use-selection';

interface Props extends Omit<TopBarProps, 'start'> {
  view: Omit<ItemView, 'order'>;
  /** Stays above the list. It rests during a selection, so that nothing selected can be out of sight. */
  filters: ReactNode;
  empty: ReactNode;
}

const ORDERS: [ItemOrder, string][] = [
  ['newest', 'Newest first'],
  ['oldest', 'Oldest first'],
  ['shortest', 'Shortest first'],
  ['longest', 'Longest first'],
  ['title', 'By title'],
];
const orderAtom = atom<ItemOrder>('newest');

/** A screen of items that can be sorted, and selected to change many at once. */
export function ItemListScreen({ view: unsorted, filters, empty, title, large, actions }: Props): ReactNode {
  const act = useAction();
  const [order, setOrder] = useAtom(orderAtom);
  const [isSorting, setSorting] = useState(false);
  const selection = useSelection();
  const { chosen, choose, end } = selection;
  const view = { ...unsorted, order };

  const bar: TopBarProps = chosen
    ? {
        title: `${formatNumber(chosen.size)} selected`,
        start: <IconButton icon={X} label="Stop selecting" onPress={end} />,
        actions: (
          <Button
            kind="plain"
            label="Select all"
            onPress={() => act(async (library) => choose(await listItemIds(library, view)))}
          />
        ),
      }
    : {
        title,
        large,
        actions: (
          <>
            <IconButton
              icon={ArrowUpDown}
              label="Sort"
              tone={order === 'newest' ? 'text' : 'accent'}
              onPress={() => setSorting(true)}
            />
            <IconButton icon={ListChecks} label="Select" onPress={() => choose([])} />
            {actions}
          </>
        ),
      };

  return (
    <Screen
      {...bar}
      scrolls={false}
      footer={chosen && <SelectionActions chosen={chosen} archived={view.archived} onDone={end} />}
    >
      <View {...outOfReach(chosen !== null)} style={chosen && styles.resting}>
        {filters}
      </View>
      <ItemList view={view} selection={selection} empty={empty} />
      {isSorting && (
        <Menu
          title="Sort"
          entries={ORDERS.map(([value, label]) => ({
            label,
            checked: value === order,
            onPress: () => setOrder(value),
          }))}
          onClose={() => setSorting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ resting: { opacity: 0.4, pointerEvents: 'none' } });
