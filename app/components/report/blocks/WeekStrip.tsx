import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import type {BlockOf} from '../model/blocks';
import {WEEKDAY_NAMES} from '../model/chartText';

export function WeekStrip({days, text}: BlockOf<'week'>): ReactElement {
  const [schedule, remark] = text.split('\n');
  return (
    <>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_NAMES.map((name, index) => (
          <AppText
            key={name}
            variant={days.includes(index + 1) ? 'label' : 'caption'}
            maxFontSizeMultiplier={1.2}
            style={[styles.day, days.includes(index + 1) && styles.marked]}>
            {name.slice(0, 3)}
          </AppText>
        ))}
      </View>
      <View accessible>
        <AppText variant="strong">{schedule}</AppText>
        {remark ? <AppText>{remark}</AppText> : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  week: {flexDirection: 'row', gap: space.xs},
  day: {
    flex: 1,
    textAlign: 'center',
    paddingVertical: space.s,
    borderRadius: radius.small,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
  marked: {backgroundColor: colors.accent, color: colors.title},
});
