import { useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.7;
const DISABLED_OPACITY = 0.45;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control. It shrinks while pressed, or dims when Reduce Motion is on. */
export default function Touchable({ role = 'button', disabled = false, style, ...pressableProps }) {
  const isMotionReduced = useReducedMotion();
  const [pressProgress] = useState(() => new Animated.Value(0));

  function animateTo(toValue) {
    Animated.timing(pressProgress, { toValue, duration: 90, useNativeDriver: true }).start();
  }

  const interpolateTo = (value) => pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, value] });
  const feedbackStyle = isMotionReduced
    ? { opacity: interpolateTo(PRESSED_OPACITY) }
    : { transform: [{ scale: interpolateTo(PRESSED_SCALE) }] };

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => animateTo(1)}
      onPressOut={() => animateTo(0)}
      style={[style, feedbackStyle, disabled && { opacity: DISABLED_OPACITY }]}
      {...pressableProps}
    />
  );
}
