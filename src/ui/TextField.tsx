import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, TextInput, View } from 'react-native';
import { Text } from './Text';
import { RADIUS, TYPE } from './tokens';
import { useTheme } from './use-theme';

export type TextFieldProps = ComponentProps<typeof TextInput> & {
  label: string;
  /** Leaves the label to screen readers, where the placeholder or the title says enough. */
  hideLabel?: boolean;
  error?: string | null;
};

export function TextField({ label, hideLabel, error, style, ...props }: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const typed = useTypedText(props);
  useEffect(() => {
    // iOS has no live regions.
    if (error && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="label" tone="muted">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoComplete="off"
        {...props}
        {...typed}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : colors.hairline,
            outlineColor: error ? colors.danger : colors.accent,
          },
          style,
        ]}
      />
      {error ? (
        <Text role="alert" aria-live="polite" variant="quiet" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

type Typed = Pick<TextFieldProps, 'value' | 'onChangeText'>;

/**
 * In a sheet, a new `value` arrives one render after the key press. A phone would meanwhile put the old text
 * back, which moves the cursor and ends the keyboard's word.
 */
function useTypedText({ value, onChangeText }: Typed): Typed {
  const [{ given, shown }, setText] = useState({ given: value, shown: value });
  if (value !== given) setText({ given: value, shown: value });
  return {
    value: shown,
    onChangeText(text) {
      setText({ given, shown: text });
      onChangeText?.(text);
    },
  };
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { minHeight: 48, padding: 12, borderRadius: RADIUS, borderWidth: 1, fontSize: TYPE.body.fontSize },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
