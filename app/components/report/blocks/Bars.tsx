import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatNumber} from '../../../common/numbers';
import {layout} from '../../../styles/layout';
import {colors, space, tones} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import type {BlockOf} from '../model/blocks';

export function Bars({bars}: BlockOf<'bars'>): ReactElement {
  const longest = Math.max(1, ...bars.map(({value}) => value));
  return (
    <View style={styles.bars}>
      {bars.map(({label, value, tone = 'accent'}) => (
        <View key={label} accessible style={layout.tight}>
          <View style={layout.row}>
            <AppText style={layout.fill}>{label}</AppText>
            <AppText variant="strong">{formatNumber(value)}</AppText>
          </View>
          <View style={styles.bar}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(value / longest) * 100}%`,
                  backgroundColor: tones[tone].fill,
                },
              ]}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {gap: space.s},
  bar: {height: 6, borderRadius: 3, backgroundColor: colors.field},
});
