import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useState } from 'react';
import { ListCell } from '../platform/ListCell';

/** Few rows beyond the view make a list quick to open or filter, and many keep a fling from outrunning them. */
const DRAW_DISTANCE = { atTop: 125, scrolled: 600 };
/** By default, the first screenful is laid out again after every second row. */
const AT_ONCE = { initialDrawBatchSize: 16 };
const FROM_THE_TOP = { disabled: true };

/** A list of any length, which mounts only the rows in and near the view. */
export function List<Row>(
  props: Omit<FlashListProps<Row>, 'onScroll'> & { ref?: Ref<FlashListRef<Row>> },
): ReactNode {
  const [isScrolled, setScrolled] = useState(false);
  return (
    <FlashList
      drawDistance={isScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atTop}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      overrideProps={AT_ONCE}
      maintainVisibleContentPosition={FROM_THE_TOP}
      CellRendererComponent={ListCell}
      {...props}
    />
  );
}
