import type {ReactElement} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import {colors, tones} from '../../styles/tokens';
import {Pin} from './Pin';

/** A home inside its watch area, under a notification. */
export function AlertsPicture(): ReactElement {
  return (
    <G>
      <Circle
        cx={160}
        cy={140}
        r={82}
        fill={colors.accent}
        fillOpacity={0.14}
        stroke={colors.accent}
        strokeWidth={2}
        strokeDasharray="5 6"
      />
      <Circle cx={160} cy={140} r={46} fill={colors.accent} fillOpacity={0.3} />
      <Path
        d="M160 114l26 23h-7v24h-13v-15h-12v15h-13v-24h-7Z"
        fill={colors.title}
      />
      <Pin x={218} y={168} fill={colors.accentText} />
      <Pin x={110} y={190} fill={tones.caution.fill} />
      <Rect
        x={52}
        y={22}
        width={216}
        height={56}
        rx={14}
        fill={colors.surface}
      />
      <Circle cx={82} cy={50} r={17} fill={colors.accent} />
      <Path
        d="M73 56l3-4v-5a6 6 0 0 1 12 0v5l3 4Zm6 1.5a3 3 0 0 0 6 0Z"
        fill={colors.title}
      />
      <Rect x={110} y={38} width={92} height={9} rx={4.5} fill={colors.title} />
      <Rect
        x={110}
        y={55}
        width={138}
        height={6}
        rx={3}
        fill={colors.outline}
      />
    </G>
  );
}
