import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface ZoomableImageProps {
  source: { uri: string };
  label: string;
  /** Called for a horizontal swipe while the image is not zoomed: 1 is forward, -1 back. */
  onSwipe: (step: number) => void;
}

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Keeps the edges of the scaled image outside a frame of `frameLength`. */
function clampOffset(offset: number, frameLength: number, scale: number): number {
  'worklet';
  const maxOffset = (frameLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** An image that zooms on a pinch or a double tap, and pans while zoomed. */
export function ZoomableImage({ source, label, onSwipe }: ZoomableImageProps): ReactElement {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isSwipe = useSharedValue(false);

  const pinch = usePinchGesture({
    onUpdate: (event) => {
      'worklet';
      isSwipe.set(false);
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    testID: 'photo-pan',
    averageTouches: true,
    onBegin: () => {
      'worklet';
      isSwipe.set(scale.get() === 1);
    },
    onUpdate: (event) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height, scale.get()));
    },
    onDeactivate: (event) => {
      'worklet';
      if (isSwipe.get() && Math.abs(event.translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    },
  });
  const doubleTap = useTapGesture({
    testID: 'photo-double-tap',
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    },
    maxDistance: MIN_SWIPE_DISTANCE / 2,
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
        <Animated.Image
          source={source}
          alt={label}
          resizeMode="contain"
          style={[styles.image, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
