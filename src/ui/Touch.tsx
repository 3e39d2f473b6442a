import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { pressedBySpace } from '../platform/focus';
import { useTheme } from './use-theme';

export type TouchProps = Omit<PressableProps, 'style' | 'onPress' | 'children'> & {
  onPress: () => void;
  /** How a press shows: a small control fades, and a whole row is shaded. */
  feedback?: 'fade' | 'shade';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Anything that can be tapped. It is a button unless it is given another role. */
export function Touch({
  feedback = 'fade',
  role = 'button',
  style,
  onPress,
  ...props
}: TouchProps): ReactNode {
  const { colors } = useTheme();
  const whilePressed = feedback === 'fade' ? { opacity: 0.55 } : { backgroundColor: colors.surface };
  return (
    <Pressable
      {...props}
      {...(role !== 'button' && !props.disabled && pressedBySpace(onPress))}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && whilePressed, props.disabled && { opacity: 0.4 }]}
    />
  );
}
