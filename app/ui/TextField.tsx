import {useState, type ReactElement} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {layout} from '../styles/layout';
import {colors, fonts, radius, space, TOUCH_TARGET} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';

type Props = TextInputProps & {
  label: string;
  icon?: IconName;
  value: string;
  onChangeText(text: string): void;
};

export function TextField({label, icon, ...input}: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[layout.row, styles.field, focused && styles.focused]}>
      {icon && <Icon name={icon} color={colors.secondary} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        autoCorrect={false}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear"
          color={colors.secondary}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    backgroundColor: colors.field,
    borderColor: colors.field,
    borderRadius: radius.field,
    borderWidth: 1,
    paddingLeft: space.m,
  },
  focused: {borderColor: colors.accentText},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.title,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
