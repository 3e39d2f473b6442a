import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing, PanResponder, type ViewProps } from 'react-native';
import { HAS_NATIVE_ANIMATION } from '../platform/display';

const RISE = 48;
const RISE_MS = 180;
const CLOSING_DRAG = 80;

interface SheetMotion {
  /** How far the sheet is below its place. */
  drop: Animated.Value;
  /** For the part by which it is dragged. */
  dragProps: ViewProps;
}

/** A sheet rises into its place, and closes when it is dragged down. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const close = useRef(onClose);
  useLayoutEffect(() => void (close.current = onClose));

  const [motion] = useState(() => {
    const drop = new Animated.Value(RISE);
    const settle = (): void =>
      Animated.timing(drop, {
        toValue: 0,
        duration: RISE_MS,
        easing: Easing.out(Easing.poly(3)),
        useNativeDriver: HAS_NATIVE_ANIMATION,
      }).start();
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dy }) => dy > 4,
      onPanResponderMove: (_, { dy }) => drop.setValue(Math.max(0, dy)),
      onPanResponderTerminate: settle,
      onPanResponderRelease(_, { dy, vy }) {
        settle();
        if (dy > CLOSING_DRAG || vy > 1) close.current();
      },
    });
    return { drop, settle, dragProps: panHandlers };
  });

  useEffect(() => motion.settle(), [motion]);
  return motion;
}
