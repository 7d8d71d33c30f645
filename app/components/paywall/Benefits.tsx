import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ALLOWANCES} from '../../services/billing/gates';
import {layout} from '../../styles/layout';
import {colors, radius, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon, type IconName} from '../../ui/Icon';

const BENEFITS: [IconName, string][] = [
  ['file-export-outline', 'PDF and text reports to share'],
  ['bell-outline', 'Alerts for new records near your places'],
  ['layers-outline', `All ${ALLOWANCES.layers.pro} map layers at once`],
  ['history', 'Full report history'],
  ['bookmark-outline', `Up to ${ALLOWANCES.places.pro} saved places`],
];

export function Benefits(): ReactElement {
  return (
    <View role="list" style={[layout.page, styles.list]}>
      {BENEFITS.map(([icon, benefit]) => (
        <View key={icon} role="listitem" style={[layout.row, styles.benefit]}>
          <Icon name={icon} size={20} color={colors.accentText} />
          <AppText style={layout.fill}>{benefit}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {backgroundColor: colors.accentTint, borderRadius: radius.card},
  benefit: {gap: space.m},
});
