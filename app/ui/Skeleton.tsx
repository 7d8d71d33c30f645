import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {colors, radius} from '../styles/tokens';

type Props = {
  label: string;
  /** Each line's width in percent, and its height. */
  lines: [number, number][];
};

export function Skeleton({label, lines}: Props): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={layout.stack}>
      {lines.map(([percent, height], index) => (
        <View
          key={index}
          style={[styles.line, {width: `${percent}%`, height}]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {backgroundColor: colors.rule, borderRadius: radius.small},
});
