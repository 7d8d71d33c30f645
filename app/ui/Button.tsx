import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {layout} from '../styles/layout';
import {colors, radius, space, tones} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const LOOKS = {
  primary: {ground: colors.accent, text: colors.title},
  secondary: {ground: colors.field, text: colors.title},
  tinted: {ground: colors.accentTint, text: colors.accentText},
  danger: {ground: tones.danger.tint, text: tones.danger.text},
  plain: {ground: undefined, text: colors.accentText},
};

type Props = {
  label: string;
  /** Read aloud in place of the label, where that needs its context. */
  spokenLabel?: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
};

export function Button({
  label,
  spokenLabel,
  onPress,
  look = 'primary',
  icon,
  busy,
  disabled,
}: Props): ReactElement {
  const {ground, text} = LOOKS[look];
  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={onPress}
      disabled={disabled || busy}
      style={[layout.row, styles.button, {backgroundColor: ground}]}>
      {busy ? (
        <ActivityIndicator color={text} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={text} />
      )}
      <AppText variant="strong" color={text} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    borderRadius: radius.field,
    paddingHorizontal: space.gutter,
    paddingVertical: space.s,
  },
});
