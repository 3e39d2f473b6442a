import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Progress, Stage } from '../../core/backup/task';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { LAYOUT, MARGIN } from '../../ui/tokens';

const STAGES: Record<Stage, string> = {
  writing: 'Writing the backup',
  saving: 'Saving the backup',
  opening: 'Opening the backup',
  checking: 'Checking the backup',
  comparing: 'Comparing it with your library',
  'restoring-files': 'Restoring files',
  'restoring-items': 'Restoring items',
};

export function TaskProgress({
  progress,
  onCancel,
}: {
  progress: Progress;
  onCancel: () => unknown;
}): ReactNode {
  // A phone that locks itself suspends the app, and the work with it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const label = STAGES[progress.stage];
  return (
    <View style={[LAYOUT.line, styles.line]}>
      <View style={[LAYOUT.fill, styles.bar]}>
        <Text aria-live="polite">{label}…</Text>
        <ProgressBar label={label} value={progress.share} />
      </View>
      <Button kind="plain" label="Stop" onPress={() => onCancel()} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingStart: MARGIN, paddingEnd: 4, paddingVertical: 12 },
  bar: { gap: 8 },
});
