import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { MAX_ZOOM, type ImageSize, type Transform } from '../../../shared/images';

const DOUBLE_TAP_ZOOM = 2.5;
/** One step of `panBy`, as a fraction of the viewport. */
const PAN_STEP_RATIO = 0.15;

/** Pinch, drag and double-tap gestures for `content`, which starts centered in `viewport`. */
export function usePanZoom(content: ImageSize, viewport: ImageSize) {
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });

  /** Zooms around the viewport's center, then moves, without exposing space beside the content. */
  function applyChange(zoomFactor: number, deltaX: number, deltaY: number) {
    'worklet';
    const previous = transform.get();
    const scale = clamp(previous.scale * zoomFactor, 1, MAX_ZOOM);
    const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
    const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
    transform.set({
      scale,
      x: clamp((previous.x * scale) / previous.scale + deltaX, -maxX, maxX),
      y: clamp((previous.y * scale) / previous.scale + deltaY, -maxY, maxY),
    });
  }

  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      applyChange(1, changeX, changeY);
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      applyChange(scaleChange, 0, 0);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: () => {
      'worklet';
      const { scale } = transform.get();
      applyChange(scale > 1 ? 1 / scale : DOUBLE_TAP_ZOOM, 0, 0);
    },
  });

  const gesture = useSimultaneousGestures(pan, pinch, doubleTap);
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture,
    animatedStyle,
    getTransform: () => transform.get(),
    zoomBy: (zoomFactor: number) => applyChange(zoomFactor, 0, 0),
    panBy: (stepsX: number, stepsY: number) =>
      applyChange(
        1,
        -stepsX * viewport.width * PAN_STEP_RATIO,
        -stepsY * viewport.height * PAN_STEP_RATIO,
      ),
  };
}
