import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import type {Mark} from './model/marks';

type Props = Mark;

export function MarkDisc({color, icon, letter, hollow}: Props): ReactElement {
  const [ground, ink] = hollow
    ? [colors.surface, color]
    : [color, colors.surface];
  return (
    <View
      aria-hidden
      style={[styles.disc, {backgroundColor: ground, borderColor: ink}]}>
      {letter ? (
        <AppText variant="heading" color={ink} allowFontScaling={false}>
          {letter}
        </AppText>
      ) : (
        <Icon name={icon} size={16} color={ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 28,
    height: 28,
    borderRadius: 14,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
