import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radius, space} from '../styles/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

type Props = Pick<ViewProps, 'onLayout'> & {
  label: string;
  selected: boolean;
  role?: 'radio' | 'checkbox' | 'tab';
  onPress(): void;
};

export function Chip({
  label,
  selected,
  role = 'radio',
  ...rest
}: Props): ReactElement {
  const state =
    role === 'tab' ? {'aria-selected': selected} : {'aria-checked': selected};
  return (
    <Touchable {...rest} {...state} role={role} style={styles.target}>
      <View style={[styles.pill, selected && styles.selected]}>
        <AppText
          variant="strong"
          color={selected ? colors.surface : colors.body}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center'},
  pill: {
    backgroundColor: colors.field,
    borderRadius: radius.sheet,
    paddingHorizontal: space.m,
    paddingVertical: 6,
  },
  selected: {backgroundColor: colors.title},
});
