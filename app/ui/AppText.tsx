import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {typeScale} from '../styles/tokens';

/** iOS goes on to three and a half times, where one word is wider than a phone. */
const LARGEST_SCALE = 2;

type Props = TextProps & {
  'aria-live'?: 'polite';
  variant?: keyof typeof typeScale;
  color?: string;
};

export function AppText({
  variant = 'body',
  color,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_SCALE}
      // On a phone, Text does not read `aria-live`, as View does.
      accessibilityLiveRegion={rest['aria-live']}
      {...rest}
      style={[styles[variant], color ? {color} : null, style]}
    />
  );
}

const styles = StyleSheet.create(typeScale);
