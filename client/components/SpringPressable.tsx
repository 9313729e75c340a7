import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  'aria-label': string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const PRESSED_SCALE = 0.98;
const PRESSED_OPACITY = 0.75;
const DISABLED_OPACITY = 0.45;
// Reanimated skips a spring when the system asks for reduced motion.
const SPRING = { duration: 180, dampingRatio: 0.8 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: a labelled pressable with a spring and a haptic. */
export function SpringPressable({
  onPress,
  style,
  disabled,
  ...props
}: SpringPressableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - (1 - PRESSED_OPACITY) * pressProgress.get(),
    transform: [{ scale: 1 - (1 - PRESSED_SCALE) * pressProgress.get() }],
  }));

  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
