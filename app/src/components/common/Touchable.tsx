import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const FadingPressable = Animated.createAnimatedComponent(Pressable);

type Props = Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Everything that can be tapped: it fades while pressed, and is half faded when disabled. */
const Touchable = ({ style, disabled, role = 'button', ...rest }: Props): ReactElement => {
  const [opacity] = useState(() => new Animated.Value(1));
  const fade = (toValue: number, duration: number): void =>
    Animated.timing(opacity, { toValue, duration, useNativeDriver: Platform.OS !== 'web' }).start();

  if (disabled) return <Pressable role={role} disabled style={[style, { opacity: 0.5 }]} {...rest} />;
  return (
    <FadingPressable
      role={role}
      onPressIn={() => fade(0.6, 130)}
      onPressOut={() => fade(1, 260)}
      style={[style, { opacity }]}
      {...rest}
    />
  );
};

export default Touchable;
