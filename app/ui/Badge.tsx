import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {radius, space, tones, type Tone} from '../styles/tokens';
import {AppText} from './AppText';

type Props = {text: string; tone: Tone};

export function Badge({text, tone}: Props): ReactElement {
  return (
    <AppText
      variant="label"
      color={tones[tone].text}
      style={[styles.badge, {backgroundColor: tones[tone].tint}]}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: 120,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
  },
});
