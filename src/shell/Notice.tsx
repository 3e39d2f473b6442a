import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../ui/EmptyState';

/** A message that stands in for a whole screen. */
export function Notice(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}>
      <EmptyState {...props} />
    </ScrollView>
  );
}
