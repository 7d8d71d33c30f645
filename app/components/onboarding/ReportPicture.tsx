import type {ReactElement} from 'react';
import {Circle, G, Rect} from 'react-native-svg';
import {colors, tones} from '../../styles/tokens';

const FLOORS = [58, 90, 122, 154];
const BAYS = [50, 78, 106];
const BARS = [18, 30, 24, 40, 32, 48];
const FINDINGS = [tones.good, tones.caution, tones.gradeA];

/** A walk-up, with its report in front of it. */
export function ReportPicture(): ReactElement {
  return (
    <G>
      <Rect x={38} y={44} width={98} height={172} fill={colors.accent} />
      <Rect
        x={32}
        y={34}
        width={110}
        height={12}
        rx={3}
        fill={colors.accentText}
      />
      {FLOORS.flatMap(y =>
        BAYS.map(x => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={18}
            height={22}
            rx={2}
            fill={colors.accentTint}
          />
        )),
      )}
      <Rect x={76} y={186} width={22} height={30} rx={2} fill={colors.title} />
      <Rect
        x={20}
        y={214}
        width={280}
        height={3}
        rx={1.5}
        fill={colors.title}
      />
      <Rect
        x={152}
        y={40}
        width={136}
        height={158}
        rx={14}
        fill={colors.surface}
      />
      <Rect x={166} y={56} width={72} height={9} rx={4.5} fill={colors.title} />
      {BARS.map((height, index) => (
        <Rect
          key={index}
          x={166 + index * 19}
          y={122 - height}
          width={13}
          height={height}
          rx={3}
          fill={colors.accent}
        />
      ))}
      {FINDINGS.map(({fill}, index) => (
        <G key={fill} transform={`translate(166 ${136 + index * 18})`}>
          <Circle cx={5} cy={5} r={5} fill={fill} />
          <Rect
            x={18}
            y={2}
            width={90 - index * 16}
            height={6}
            rx={3}
            fill={colors.outline}
          />
        </G>
      ))}
    </G>
  );
}
