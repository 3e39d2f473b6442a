import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

/** What holds a list's row. A phone orders rows by their place, so the list's own will do. */
export const ListCell: ComponentType<ViewProps & { index: number }> | undefined = undefined;
