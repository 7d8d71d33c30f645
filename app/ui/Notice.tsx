import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {radius, space, tones, type Tone} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-octagon-outline',
  caution: 'alert-outline',
  good: 'check-circle-outline',
};

type Props = {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress(): void};
};

export function Notice({
  text,
  tone = 'neutral',
  icon,
  action,
}: Props): ReactElement {
  const {tint, text: color} = tones[tone];
  return (
    <View style={[layout.row, styles.notice, {backgroundColor: tint}]}>
      <Icon
        name={icon ?? ICONS[tone] ?? 'information-outline'}
        size={20}
        color={color}
      />
      <AppText color={color} style={styles.text} aria-live="polite">
        {text}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={layout.row}>
          <AppText variant="strong" color={color} style={styles.action}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {borderRadius: radius.field, paddingHorizontal: space.m},
  text: {flex: 1, paddingVertical: space.m},
  action: {textDecorationLine: 'underline'},
});
