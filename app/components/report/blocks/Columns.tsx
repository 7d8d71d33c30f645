import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatNumber} from '../../../common/numbers';
import {layout} from '../../../styles/layout';
import {colors, space, tones} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import type {BlockOf} from '../model/blocks';
import {valuesInWords} from '../model/chartText';

const TALLEST = 56;

export function Columns({columns}: BlockOf<'columns'>): ReactElement {
  const highest = Math.max(1, ...columns.map(({value}) => value));
  return (
    <View
      accessible
      role="img"
      aria-label={valuesInWords(columns)}
      style={layout.tight}>
      <View style={[styles.band, styles.plot]}>
        {columns.map(({label, value, tone = 'accent'}) => (
          <View key={label} style={[layout.fill, layout.tight]}>
            <AppText
              variant="label"
              color={colors.title}
              style={layout.centredText}>
              {formatNumber(value)}
            </AppText>
            <View
              style={[
                styles.column,
                {
                  height: (value / highest) * TALLEST,
                  backgroundColor: tones[tone].fill,
                },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.band}>
        {columns.map(({label}) => (
          <AppText
            key={label}
            variant="caption"
            style={[layout.fill, layout.centredText]}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {flexDirection: 'row', gap: space.s},
  plot: {
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  column: {borderTopLeftRadius: 4, borderTopRightRadius: 4},
});
