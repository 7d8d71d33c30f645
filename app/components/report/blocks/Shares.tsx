import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatNumber} from '../../../common/numbers';
import {layout} from '../../../styles/layout';
import {space, tones} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import type {BlockOf} from '../model/blocks';

export function Shares({shares}: BlockOf<'shares'>): ReactElement {
  return (
    <View style={layout.tight}>
      <View style={styles.whole}>
        {shares
          .filter(({value}) => value > 0)
          .map(({label, value, tone = 'accent'}) => (
            <View
              key={label}
              style={[
                styles.part,
                {flex: value, backgroundColor: tones[tone].fill},
              ]}
            />
          ))}
      </View>
      {shares.map(({label, value, tone = 'accent'}) => (
        <View key={label} accessible style={layout.row}>
          <View style={[styles.swatch, {backgroundColor: tones[tone].fill}]} />
          <AppText style={layout.fill}>{label}</AppText>
          <AppText variant="strong">{formatNumber(value)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: {
    flexDirection: 'row',
    gap: 2,
    height: 12,
    borderRadius: 6,
    overflow: 'hidden',
    marginBottom: space.xs,
  },
  part: {minWidth: 3},
  swatch: {width: 10, height: 10, borderRadius: 3},
});
