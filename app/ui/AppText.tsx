import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {typeScale} from '../styles/tokens';

type Props = TextProps & {variant?: keyof typeof typeScale; color?: string};

export function AppText({
  variant = 'body',
  color,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Text {...rest} style={[styles[variant], color ? {color} : null, style]} />
  );
}

const styles = StyleSheet.create(typeScale);
