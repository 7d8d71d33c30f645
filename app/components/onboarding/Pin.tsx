import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {colors} from '../../styles/tokens';

type Props = {x: number; y: number; fill: string; scale?: number};

/** Its tip is at `x`, `y`. */
export function Pin({x, y, fill, scale = 1}: Props): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path
        d="M0 0C-5-7-12-13-12-21a12 12 0 0 1 24 0C12-13 5-7 0 0Z"
        fill={fill}
      />
      <Circle cy={-21} r={4.5} fill={colors.surface} />
    </G>
  );
}
