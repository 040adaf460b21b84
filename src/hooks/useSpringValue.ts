import { useCallback, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

/** Returns an animated value and a function that springs it, or sets it if motion is reduced. */
export function useSpringValue(initialValue: number) {
  const [value] = useState(() => new Animated.Value(initialValue));

  const animateTo = useCallback(
    async (toValue: number) => {
      if (await AccessibilityInfo.isReduceMotionEnabled()) {
        value.setValue(toValue);
      } else {
        Animated.spring(value, {
          toValue,
          speed: 18,
          bounciness: 0,
          useNativeDriver: true,
        }).start();
      }
    },
    [value],
  );

  return [value, animateTo] as const;
}
