import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Animated, Image, StyleSheet, View } from 'react-native';
import { formatBytes } from '../../../core/files/bytes';
import { OWN_GESTURES } from '../../../platform/own-gestures';
import { useReading } from '../../../state/use-reading';
import { formatDate } from '../../../ui/format';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { LAYOUT } from '../../../ui/tokens';
import type { FileOnShow } from '../LocalCopy';
import { ControlBar, Stage } from '../Stage';
import { ZoomButtons } from '../ZoomButtons';
import { useZoom } from './use-zoom';

/** Android decodes for the view's size times this, which keeps a zoomed picture sharp. */
const DECODED_SCALE = 2;

export function ImageViewer({ item, uri, onUnsupported }: FileOnShow): ReactNode {
  const { gestureProps, transform, zoomBy, setPictureSize } = useZoom();
  const [isFullScreen, setFullScreen] = useState(false);
  useReading(item.id);

  const fail = useEffectEvent(onUnsupported);
  useEffect(
    () =>
      void Image.getSize(
        uri,
        (width, height) => setPictureSize({ width, height }),
        () => fail(),
      ),
    [uri, setPictureSize],
  );

  const controls = (
    <ControlBar>
      <Text variant="quiet" tone="muted" style={styles.facts}>
        {`${formatBytes(item.sizeBytes ?? 0)} · ${formatDate(item.createdAt)}`}
      </Text>
      <ZoomButtons zoomBy={zoomBy} />
      <IconButton icon={Maximize} label="Full screen" onPress={() => setFullScreen(true)} />
    </ControlBar>
  );
  return (
    <Stage item={item} controls={controls} onLeaveFullScreen={isFullScreen && (() => setFullScreen(false))}>
      <Animated.View style={[LAYOUT.fill, { transform }]}>
        <Image
          source={{ uri }}
          accessible
          aria-label={item.title}
          accessibilityIgnoresInvertColors
          resizeMode="contain"
          resizeMethod="resize"
          resizeMultiplier={DECODED_SCALE}
          fadeDuration={0}
          onError={onUnsupported}
          style={LAYOUT.fill}
        />
      </Animated.View>
      <View {...gestureProps} collapsable={false} style={[StyleSheet.absoluteFill, OWN_GESTURES]} />
    </Stage>
  );
}

const styles = StyleSheet.create({ facts: { flexShrink: 1, marginStart: 12, marginEnd: 'auto' } });
