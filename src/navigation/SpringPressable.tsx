import type { ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
} from 'react-native';

import { useServices } from '../context/ServicesContext';
import { useSpringValue } from '../hooks/useSpringValue';

const PRESSED_SCALE = 0.88;

interface SpringPressableProps extends PressableProps {
  children: ReactNode;
}

/** A tab bar control that shrinks and plays a light haptic while pressed. */
export function SpringPressable({
  children,
  ...pressableProps
}: SpringPressableProps) {
  const { haptics } = useServices();
  const [scale, animateScale] = useSpringValue(1);

  function handlePressIn() {
    haptics.playTap();
    animateScale(PRESSED_SCALE);
  }

  return (
    <Pressable
      {...pressableProps}
      onPressIn={handlePressIn}
      onPressOut={() => animateScale(1)}
    >
      <Animated.View style={[styles.content, { transform: [{ scale }] }]}>
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
