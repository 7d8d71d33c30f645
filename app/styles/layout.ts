import {StyleSheet} from 'react-native';
import {colors, space} from './tokens';

/** The few arrangements that nearly every component needs. */
export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
  tight: {gap: space.xs},
  stack: {gap: space.m},
  page: {padding: space.gutter, gap: space.m},
  gutters: {paddingHorizontal: space.gutter},
  ruled: {borderTopWidth: 1, borderTopColor: colors.rule},
  centredText: {textAlign: 'center'},
});
