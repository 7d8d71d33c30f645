import {streetLine, type Address} from '@city/contract';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';

type Props = {address: Address};

/** Its pole lifts it clear of the building's own pin. */
export function AddressFlag({address}: Props): ReactElement {
  return (
    <View collapsable={false} style={styles.flag}>
      <AppText variant="strong" numberOfLines={1} style={styles.label}>
        {streetLine(address.label)}
      </AppText>
      <View style={styles.pole} />
    </View>
  );
}

const styles = StyleSheet.create({
  flag: {alignItems: 'center', maxWidth: 240},
  label: {
    overflow: 'hidden',
    pointerEvents: 'auto',
    backgroundColor: colors.accent,
    borderRadius: radius.card,
    paddingHorizontal: space.m,
    paddingVertical: 6,
  },
  pole: {width: 2, height: 20, backgroundColor: colors.accent},
});
