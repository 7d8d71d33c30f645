import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../styles/tokens';
import {useDeliberatePress} from './useDeliberatePress';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

export function Touchable({style, onPress, ...rest}: Props): ReactElement {
  const press = useDeliberatePress(onPress, rest['aria-label']);
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={press}
      style={({pressed}) => [
        styles.target,
        style,
        (pressed || rest.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  dimmed: {opacity: 0.5},
});
