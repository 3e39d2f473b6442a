import { type ReactNode, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HAS_NATIVE_ANIMATION } from '../../../platform/display';
import { LAYOUT } from '../../../ui/tokens';
import { useTheme } from '../../../ui/use-theme';

const SLIDE_MS = 180;

interface Props {
  edge: 'top' | 'bottom';
  isShown: boolean;
  /** A keyboard has reached one of its controls, perhaps while it was hidden. */
  onFocus: () => void;
  children: ReactNode;
}

/** Lies over the page and slides off it, so that the text never has to be set again. */
export function SlidingBar({ edge, isShown, onFocus, children }: Props): ReactNode {
  const { bottom, left, right } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const [shift] = useState(() => new Animated.Value(0));
  const toValue = isShown ? 0 : edge === 'top' ? -height : height;
  useEffect(() => {
    Animated.timing(shift, { toValue, duration: SLIDE_MS, useNativeDriver: HAS_NATIVE_ANIMATION }).start();
  }, [shift, toValue]);

  const place = {
    [edge]: 0,
    paddingBottom: edge === 'bottom' ? bottom : 0,
    paddingHorizontal: Math.max(left, right),
    backgroundColor: useTheme().colors.background,
    transform: [{ translateY: shift }],
  };
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.bar, place]}
    >
      <View onFocus={onFocus} style={LAYOUT.column}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ bar: { position: 'absolute', start: 0, end: 0, zIndex: 1 } });
