import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Path} from 'react-native-svg';
import {layout} from '../../../styles/layout';
import {colors} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import type {BlockOf} from '../model/blocks';
import {valuesInWords} from '../model/chartText';
import {sparklineShape} from '../model/sparkline';

const [WIDTH, HEIGHT] = [320, 56];

export function Sparkline({points, text}: BlockOf<'sparkline'>): ReactElement {
  const {path, dots, baseline} = sparklineShape(points, WIDTH, HEIGHT);
  return (
    <View style={layout.tight}>
      <View
        accessible
        role="img"
        aria-label={valuesInWords(points)}
        style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Line
            x1={0}
            x2={WIDTH}
            y1={baseline}
            y2={baseline}
            stroke={colors.outline}
          />
          <Path d={path} fill="none" stroke={colors.accent} strokeWidth={2} />
          {dots.map(({x, y}) => (
            <Circle key={x} cx={x} cy={y} r={3} fill={colors.accent} />
          ))}
        </Svg>
      </View>
      <AppText>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({plot: {aspectRatio: WIDTH / HEIGHT}});
