import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, type AnimatedStyle } from 'react-native-reanimated';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 2.5;

interface Zoom {
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
  /** Zooms around the center. */
  zoomBy: (factor: number) => void;
}

/** Keeps the scaled content's edges from entering a viewport of `length` pixels. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Pinch, drag and double tap for content that fills a viewport of `width` by `height`. */
export function useZoom(width: number, height: number): Zoom {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const setTransform = (scale: number, x: number, y: number): void => {
    'worklet';
    transform.set({ scale, x: clampOffset(x, width, scale), y: clampOffset(y, height, scale) });
  };

  /** The content under the focal point stays under it. */
  const zoomAround = (factor: number, focalX: number, focalY: number): void => {
    'worklet';
    const { scale, x, y } = transform.get();
    const nextScale = Math.min(MAX_SCALE, Math.max(1, scale * factor));
    const ratio = nextScale / scale;
    const nextX = x * ratio + (focalX - width / 2) * (1 - ratio);
    const nextY = y * ratio + (focalY - height / 2) * (1 - ratio);
    setTransform(nextScale, nextX, nextY);
  };

  const pinch = Gesture.Pinch().onChange((event) => zoomAround(event.scaleChange, event.focalX, event.focalY));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      setTransform(scale, x + changeX, y + changeY);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => zoomAround(transform.get().scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE, x, y));

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap),
    animatedStyle,
    zoomBy: (factor) => zoomAround(factor, width / 2, height / 2),
  };
}
