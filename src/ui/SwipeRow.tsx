import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { HAS_NATIVE_ANIMATION, LAYOUT_DIRECTION } from '../platform/display';
import { feelGrip } from '../platform/haptics';
import type { Action } from './ActionBar';
import { Icon } from './Icon';
import { Text } from './Text';
import { MARGIN } from './tokens';
import { useTheme } from './use-theme';

interface Props {
  /** What is uncovered at each side, and done when the row is let go far enough out. */
  actions: { start: Action; end: Action } | null;
  children: ReactNode;
}

const STARTS_AFTER = 12;
const ACTS_AFTER = 96;

const sideOf = (dx: number): 'start' | 'end' => (dx > 0 === (LAYOUT_DIRECTION === 'ltr') ? 'start' : 'end');

export function SwipeRow({ actions, children }: Props): ReactNode {
  const { colors } = useTheme();
  const [side, setSide] = useState<'start' | 'end' | null>(null);
  const [isFarEnough, setFarEnough] = useState(false);
  const latest = useRef(actions);
  useLayoutEffect(() => void (latest.current = actions));
  useEffect(() => {
    if (isFarEnough) feelGrip();
  }, [isFarEnough]);

  const [{ shift, panHandlers }] = useState(() => {
    const shift = new Animated.Value(0);
    const settle = (): void =>
      Animated.timing(shift, { toValue: 0, duration: 160, useNativeDriver: HAS_NATIVE_ANIMATION }).start(() =>
        setSide(null),
      );
    const responder = PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        latest.current !== null && Math.abs(dx) > Math.max(STARTS_AFTER, 2 * Math.abs(dy)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: settle,
      onPanResponderMove(_, { dx }) {
        shift.setValue(dx);
        setSide(sideOf(dx));
        setFarEnough(Math.abs(dx) > ACTS_AFTER);
      },
      onPanResponderRelease(_, { dx }) {
        settle();
        if (Math.abs(dx) > ACTS_AFTER) latest.current?.[sideOf(dx)].onPress();
      },
    });
    return { shift, panHandlers: responder.panHandlers };
  });

  const action = side && actions?.[side];
  const tone = isFarEnough ? 'background' : 'muted';
  return (
    <View {...panHandlers} style={styles.frame}>
      {action && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.under,
            { alignItems: `flex-${side}`, backgroundColor: isFarEnough ? colors.accent : colors.surface },
          ]}
        >
          <View style={styles.action}>
            <Icon icon={action.icon} tone={tone} />
            <Text variant="tiny" tone={tone}>
              {action.label}
            </Text>
          </View>
        </View>
      )}
      <Animated.View style={[{ transform: [{ translateX: shift }] }, side && styles.inMotion]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  under: { justifyContent: 'center', paddingHorizontal: MARGIN },
  action: { alignItems: 'center', gap: 4 },
  // Or a mouse that ends its drag on the row would also click it.
  inMotion: { pointerEvents: 'none' },
});
