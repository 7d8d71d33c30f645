import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../../styles/layout';
import {colors, space, tones} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import type {Fact} from '../model/blocks';

/** A longer value is a passage to read, not a figure to scan. */
const SHORT_VALUE = 48;

type Props = {facts: Fact[]};

export function Facts({facts}: Props): ReactElement {
  return (
    <View>
      {facts.map(({label, value, note, tone}, index) => (
        <View key={index} accessible style={[layout.ruled, styles.fact]}>
          <View style={styles.pair}>
            <AppText color={colors.secondary} style={layout.shrink}>
              {label}
            </AppText>
            <AppText
              variant={value.length > SHORT_VALUE ? 'body' : 'strong'}
              color={tone && tones[tone].text}
              style={layout.shrink}>
              {value}
            </AppText>
          </View>
          {note ? <AppText variant="caption">{note}</AppText> : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {gap: 2, paddingVertical: space.s},
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.gutter,
  },
});
