import {NEIGHBOURHOODS, type Neighbourhood} from './neighbourhoods.ts';

const KINDS = [
  'council',
  'board',
  'assembly',
  'senate',
  'congress',
  'precinct',
  'school',
] as const;
export type DistrictKind = (typeof KINDS)[number];

/** In the order of `KINDS`. Each neighbourhood lies whole in one district of each kind. */
const NUMBERS: Record<string, number[]> = {
  'Midtown South': [3, 105, 75, 28, 12, 14, 2],
  'East Village': [2, 103, 74, 27, 10, 9, 1],
  Harlem: [9, 110, 70, 30, 13, 28, 5],
  Fordham: [15, 205, 78, 33, 15, 46, 10],
  'Mott Haven': [8, 201, 84, 29, 15, 40, 7],
  Riverdale: [11, 208, 81, 33, 15, 50, 10],
  'Park Slope': [39, 306, 52, 20, 10, 78, 15],
  'Crown Heights': [35, 308, 43, 20, 9, 77, 17],
  'Bay Ridge': [47, 310, 46, 26, 11, 68, 20],
  Astoria: [22, 401, 36, 59, 14, 114, 30],
  'Jackson Heights': [25, 403, 34, 13, 6, 115, 30],
  'Forest Hills': [29, 406, 28, 15, 6, 112, 28],
  'St. George': [49, 501, 61, 23, 11, 120, 31],
  'New Dorp': [50, 502, 64, 24, 11, 122, 31],
  Tottenville: [51, 503, 62, 24, 11, 123, 31],
};

export const districtOf = ({name}: Neighbourhood, kind: DistrictKind): number =>
  NUMBERS[name]?.[KINDS.indexOf(kind)] as number;

export const districtsOfKind = (kind: DistrictKind): number[] => [
  ...new Set(NEIGHBOURHOODS.map(each => districtOf(each, kind))),
];

/** In the 555-01XX range, which is kept for fiction. */
export const samplePhone = (areaCode: number, line: number): string =>
  `${areaCode}-555-01${String(line % 100).padStart(2, '0')}`;
