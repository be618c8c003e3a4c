import { useEffect, useMemo, useState } from 'react';
import {
  Animated,
  Easing,
  type GestureResponderHandlers,
  PanResponder,
  Platform,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const RISE = 64;
const FADE_TIME = 300;
const DRAG_TO_CLOSE = 80;

type SheetMotion = {
  slide: Animated.WithAnimatedValue<ViewStyle>;
  dragHandlers: GestureResponderHandlers;
};

const settle = (drop: Animated.Value, delay: number = 0): void =>
  Animated.timing(drop, {
    toValue: 0,
    delay,
    duration: 240,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start();

/** A sheet rises as it appears, and closes when it is dragged far enough down. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const isMotionReduced = useReducedMotion();
  const [drop] = useState(() => new Animated.Value(isMotionReduced ? 0 : RISE));

  useEffect(() => {
    if (!isMotionReduced) settle(drop);
  }, [drop, isMotionReduced]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => drop.setValue(Math.max(dy, 0)),
        onPanResponderTerminate: () => settle(drop),
        onPanResponderRelease: (_event, { dy }) => {
          if (dy > DRAG_TO_CLOSE) onClose();
          // Its owner may keep it open, as while a save is under way.
          settle(drop, dy > DRAG_TO_CLOSE ? FADE_TIME : 0);
        },
      }),
    [drop, onClose],
  );

  return { slide: { transform: [{ translateY: drop }] }, dragHandlers: panHandlers };
}
