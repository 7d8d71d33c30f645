import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radius, shadow, space} from '../styles/tokens';

export function Card({style, ...rest}: ViewProps): ReactElement {
  return <View {...rest} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    ...shadow,
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    padding: space.gutter,
    gap: space.gutter,
  },
});
