import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../styles/tokens';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

export function Touchable({style, ...rest}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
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
