import { Image } from 'expo-image';
import { useImperativeHandle, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { ImageSize, Transform } from '../../../shared/images';
import { usePanZoom } from './usePanZoom';

export interface ZoomableImageHandle {
  getTransform(): Transform;
  zoomBy(zoomFactor: number): void;
  /** Moves the view; positive steps show more of the right and the bottom. */
  panBy(stepsX: number, stepsY: number): void;
}

interface Props {
  uri: string;
  label: string;
  /** The displayed size at scale 1. */
  size: ImageSize;
  viewport: ImageSize;
  ref: Ref<ZoomableImageHandle>;
}

/** Fills its parent, which is the viewport. */
export function ZoomableImage({ uri, label, size, viewport, ref }: Props) {
  const { gesture, animatedStyle, getTransform, zoomBy, panBy } = usePanZoom(size, viewport);
  useImperativeHandle(ref, () => ({ getTransform, zoomBy, panBy }));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, size, animatedStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            allowDownscaling={false}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // A browser's own image dragging would cancel the pan gesture.
  content: { pointerEvents: 'none' },
});
