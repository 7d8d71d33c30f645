import type {Point} from '@city/contract';
import {NEIGHBOURHOODS, type Neighbourhood} from './neighbourhoods.ts';
import {moved} from './shapes.ts';

/** One side of a street, between two corners. */
export type Curb = {
  index: number;
  neighbourhood: Neighbourhood;
  street: string;
  from: string;
  to: string;
  side: 'N' | 'S' | 'E' | 'W';
  /** Which block of its street this is, from 0. */
  stretch: number;
  lengthM: number;
  /** The point this far from the `from` corner, and this far back from the roadway. */
  at(alongM: number, backM?: number): Point;
};

const BLOCK_LENGTH_M = 200;
const BLOCK_DEPTH_M = 80;
const HALF_ROAD_M = 6;

function curbsOf(
  neighbourhood: Neighbourhood,
  side: Curb['side'],
): Omit<Curb, 'index'>[] {
  const {centre, streets, avenues} = neighbourhood;
  const eastWest = side === 'N' || side === 'S';
  const [roads, crossings] = eastWest ? [streets, avenues] : [avenues, streets];
  const [lengthM, gapM] = eastWest
    ? [BLOCK_LENGTH_M, BLOCK_DEPTH_M]
    : [BLOCK_DEPTH_M, BLOCK_LENGTH_M];
  const outward = side === 'N' || side === 'E' ? 1 : -1;
  return roads.flatMap((street, road) =>
    crossings.slice(1).map((to, stretch) => ({
      neighbourhood,
      street,
      from: crossings[stretch] as string,
      to,
      side,
      stretch,
      lengthM,
      at(alongM: number, backM = 0): Point {
        const along = (stretch - (crossings.length - 1) / 2) * lengthM + alongM;
        const across =
          (road - (roads.length - 1) / 2) * gapM +
          outward * (HALF_ROAD_M + backM);
        return eastWest
          ? moved(centre, along, across)
          : moved(centre, across, along);
      },
    })),
  );
}

export const CURBS: Curb[] = NEIGHBOURHOODS.flatMap(neighbourhood =>
  (['N', 'S', 'E', 'W'] as const).flatMap(side => curbsOf(neighbourhood, side)),
).map((curb, index) => ({...curb, index}));
