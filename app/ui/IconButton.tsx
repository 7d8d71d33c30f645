import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  color?: string;
  disabled?: boolean;
  onPress(): void;
};

export function IconButton({
  icon,
  label,
  color,
  disabled,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
