import type {ReactElement} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {colors, tones} from '../../styles/tokens';
import {Pin} from './Pin';

const AVENUES = [42, 103, 164, 225];
const STREETS = [38, 72, 106, 140, 174];

/** A street grid with a park, a diagonal avenue and pins. */
export function MapPicture(): ReactElement {
  return (
    <G>
      <Rect
        x={30}
        y={26}
        width={260}
        height={186}
        rx={14}
        fill={colors.surface}
      />
      {STREETS.flatMap(y =>
        AVENUES.map(x => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={53}
            height={26}
            rx={4}
            fill={colors.rule}
          />
        )),
      )}
      <Rect
        x={225}
        y={38}
        width={53}
        height={60}
        rx={4}
        fill={tones.good.tint}
      />
      <Path d="M84 33L208 205" stroke={colors.surface} strokeWidth={10} />
      <Pin x={72} y={104} fill={tones.gradeA.fill} />
      <Pin x={104} y={184} fill={tones.caution.fill} />
      <Pin x={222} y={82} fill={tones.good.fill} />
      <Pin x={248} y={172} fill={colors.title} />
      <Pin x={160} y={138} fill={colors.accent} scale={1.8} />
    </G>
  );
}
