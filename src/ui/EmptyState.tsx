import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** For a screen with nothing to show, whether it is empty, refused or failed. */
export function EmptyState({ icon, title, detail, action, children }: Props): ReactNode {
  return (
    <View style={styles.empty}>
      <Icon icon={icon} size={40} tone="accent" />
      <Text role="heading" aria-level={2} variant="heading" style={styles.text}>
        {title}
      </Text>
      {detail ? (
        <Text tone="muted" style={styles.text}>
          {detail}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 32, gap: 12 },
  text: { textAlign: 'center', width: '100%', maxWidth: 400 },
  action: { marginTop: 8, minWidth: 160 },
});
