import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { ListCell } from '../platform/ListCell';

/** A browser's default is twice this, a phone's. */
const DRAW_DISTANCE = 250;
/** By default, the first screenful is laid out again after every second row. */
const AT_ONCE = { initialDrawBatchSize: 16 };
const FROM_THE_TOP = { disabled: true };

/** A list of any length, which mounts only the rows in and near the view. */
export function List<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactNode {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      overrideProps={AT_ONCE}
      maintainVisibleContentPosition={FROM_THE_TOP}
      CellRendererComponent={ListCell}
      {...props}
    />
  );
}
