import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { ImageSize } from '../../../services/deviceFiles';
import type { usePanZoom } from '../hooks/usePanZoom';

interface Props {
  uri: string;
  label: string;
  /** The displayed size at scale 1. */
  size: ImageSize;
  panZoom: ReturnType<typeof usePanZoom>;
}

/** Fills its parent, which is the viewport. */
export function ZoomableImage({ uri, label, size, panZoom }: Props) {
  return (
    <GestureDetector gesture={panZoom.gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, size, panZoom.animatedStyle]}>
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
