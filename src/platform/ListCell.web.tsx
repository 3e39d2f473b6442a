import { View, type ViewStyle } from 'react-native';
import type * as phone from './ListCell';

const MARK = { dataSet: { listCell: '' } };

/**
 * A list reuses its rows, so they are out of order in the document. With the rule in index.html,
 * the Tab key and screen readers take them in the order in which they are shown.
 */
export const ListCell: typeof phone.ListCell = ({ index, style, ...props }) => (
  <View {...props} {...MARK} style={[style, { readingOrder: String(index) } as ViewStyle]} />
);
