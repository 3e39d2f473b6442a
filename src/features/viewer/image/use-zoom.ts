import { useState } from 'react';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';
import { FITTED, moveZoom, type Point, type Size } from '../../../ui/zoom';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_FACTOR = 2.5;
const TAP_SLOP = 10;
const MIDDLE = { x: 0, y: 0 };

interface Zooming {
  /** For an empty view that covers the frame. */
  gestureProps: ViewProps;
  transform: [{ translateX: Animated.Value }, { translateY: Animated.Value }, { scale: Animated.Value }];
  zoomBy: (factor: number) => void;
  setPictureSize: (size: Size) => void;
}

/** Pinch, drag and double tap, which move the picture without rendering anything again. */
export function useZoom(): Zooming {
  return useState(createZooming)[0];
}

function createZooming(): Zooming {
  const values = { x: new Animated.Value(0), y: new Animated.Value(0), scale: new Animated.Value(1) };
  let zoom = FITTED;
  let frame: Size = { width: 1, height: 1 };
  let picture: Size | undefined;
  let grip: ReturnType<typeof gripOf> | undefined;
  let travelled = 0;
  let lastTapAt = 0;

  function move(factor: number, from: Point, to: Point, isSmooth: boolean): void {
    zoom = moveZoom(zoom, factor, from, to, frame, picture ?? frame);
    for (const name of ['x', 'y', 'scale'] as const) {
      if (isSmooth)
        Animated.timing(values[name], { toValue: zoom[name], duration: 180, useNativeDriver: false }).start();
      else values[name].setValue(zoom[name]);
    }
  }

  function gripOf({ nativeEvent }: GestureResponderEvent): Point & { span: number } {
    const [one = nativeEvent, other = one] = nativeEvent.touches;
    return {
      x: (one.locationX + other.locationX - frame.width) / 2,
      y: (one.locationY + other.locationY - frame.height) / 2,
      span: Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY),
    };
  }

  return {
    transform: [{ translateX: values.x }, { translateY: values.y }, { scale: values.scale }],
    zoomBy: (factor) => move(factor, MIDDLE, MIDDLE, true),
    setPictureSize(size) {
      if (size.width > 0 && size.height > 0) picture = size;
    },
    gestureProps: {
      onLayout({ nativeEvent: { layout } }) {
        if (layout.width > 0) frame = layout;
      },
      onStartShouldSetResponder: () => true,
      onResponderGrant: () => void (travelled = 0),
      onResponderStart: (event) => void (grip = gripOf(event)),
      onResponderMove(event) {
        const next = gripOf(event);
        // A finger that is lifted changes the grip without moving the picture.
        if (grip && grip.span > 0 === next.span > 0) {
          travelled += Math.hypot(next.x - grip.x, next.y - grip.y, next.span - grip.span);
          move(next.span / grip.span || 1, grip, next, false);
        }
        grip = next;
      },
      onResponderRelease() {
        if (!grip || travelled > TAP_SLOP) return;
        const isDouble = Date.now() - lastTapAt < DOUBLE_TAP_MS;
        lastTapAt = isDouble ? 0 : Date.now();
        if (isDouble) move(zoom.scale > 1 ? 0 : DOUBLE_TAP_FACTOR, grip, grip, true);
      },
    },
  };
}
