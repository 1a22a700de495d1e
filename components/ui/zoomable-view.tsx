import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;
const MAX_TAP_DISTANCE = 24;

/** Limits `offset` so that content of `length`, enlarged by `scale`, still covers the view. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** The offset that keeps the content under `focus` in place while its scale changes by `ratio`. */
function scaleOffset(offset: number, focus: number, length: number, ratio: number): number {
  'worklet';
  const focusFromCenter = focus - length / 2;
  return focusFromCenter - (focusFromCenter - offset) * ratio;
}

interface ZoomableViewProps {
  width: number;
  height: number;
  /** While true, a drag moves the content instead of the surrounding pager. False resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

export function ZoomableView({
  width,
  height,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (isZoomed) return;
    scale.set(withTiming(1));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }, [isZoomed, scale, offsetX, offsetY]);

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoomChange, true))
    .onChange(({ scaleChange, focalX, focalY }) => {
      const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = newScale / scale.get();
      offsetX.set(clampOffset(scaleOffset(offsetX.get(), focalX, width, ratio), width, newScale));
      offsetY.set(clampOffset(scaleOffset(offsetY.get(), focalY, height, ratio), height, newScale));
      scale.set(newScale);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      scheduleOnRN(onZoomChange, !isZoomed);
      if (isZoomed) return;
      scale.set(withTiming(DOUBLE_TAP_SCALE));
      offsetX.set(withTiming(scaleOffset(0, x, width, DOUBLE_TAP_SCALE)));
      offsetY.set(withTiming(scaleOffset(0, y, height, DOUBLE_TAP_SCALE)));
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={[{ width, height }, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
