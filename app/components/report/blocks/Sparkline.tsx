import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Path, Rect, Text} from 'react-native-svg';
import {layout} from '../../../styles/layout';
import {colors, fonts} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import type {BlockOf} from '../model/blocks';
import {valuesInWords} from '../model/chartText';
import {
  SPARKLINE,
  sparklineShape,
  type SparklineShape,
} from '../model/sparkline';

const {width, height, fontSize} = SPARKLINE;

const written = (
  captions: SparklineShape['labels'],
  fontFamily: string,
  fill: string,
): ReactElement[] =>
  captions.map(({x, y, text}) => (
    <Text
      key={`${x},${y}`}
      textAnchor="middle"
      {...{x, y, fontFamily, fontSize, fill}}>
      {text}
    </Text>
  ));

export function Sparkline({points, text}: BlockOf<'sparkline'>): ReactElement {
  const {path, dots, baseline, values, labels, gaps} = sparklineShape(points);
  return (
    <View style={layout.tight}>
      <View
        accessible
        role="img"
        aria-label={valuesInWords(points)}
        style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {gaps.map(gap => (
            <Rect
              key={gap.x}
              x={gap.x}
              width={gap.width}
              height={baseline}
              fill={colors.field}
            />
          ))}
          <Line
            x1={0}
            x2={width}
            y1={baseline}
            y2={baseline}
            stroke={colors.outline}
          />
          <Path d={path} fill="none" stroke={colors.accent} strokeWidth={2} />
          {dots.map(({x, y}) => (
            <Circle key={x} cx={x} cy={y} r={3} fill={colors.accent} />
          ))}
          {written(values, fonts.semiBold, colors.title)}
          {written(labels, fonts.regular, colors.secondary)}
        </Svg>
      </View>
      <AppText>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({plot: {aspectRatio: width / height}});
