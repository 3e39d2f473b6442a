import { StackActions } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useLibrary } from '../../state/library';
import { useNavigator } from '../../state/routes';
import { showToast } from '../../ui/toast';

/** Says "Already saved" of a short link, which shows that it is a duplicate only once it has been fetched. */
export function DuplicateNotice(): ReactNode {
  const library = useLibrary();
  const navigator = useNavigator();
  useEffect(
    () =>
      library.subscribe((topics) => {
        for (const topic of topics) {
          const [kind, id] = topic.split(':');
          const open = (): void => navigator.dispatch(StackActions.push('Item', { itemId: Number(id) }));
          if (kind === 'duplicate') showToast('Already saved', { label: 'Open', onPress: open });
        }
      }),
    [library, navigator],
  );
  return null;
}
