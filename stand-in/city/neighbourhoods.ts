import type {Borough, Point} from '@city/contract';
import type {MultiPolygon} from 'geojson';
import {SAMPLE_BOROUGHS, type SampleBorough} from './boroughs.ts';
import {rectangle} from './shapes.ts';

export type Neighbourhood = {
  index: number;
  name: string;
  borough: SampleBorough;
  zip: string;
  centre: Point;
  /** A square around its streets that no other neighbourhood's touches. */
  area: MultiPolygon;
  /** How much happens here; 1 is ordinary. */
  bustle: number;
  /** Running east to west, listed from the south. */
  streets: string[];
  /** Running north to south, listed from the west. */
  avenues: string[];
};

// prettier-ignore
const SKETCHES: [Borough, string, string, number, number, number, string, string][] = [
  ['MN', 'Midtown South', '10001', 40.7484, -73.9857, 2.5, 'WEST 32 STREET|WEST 33 STREET|WEST 34 STREET|WEST 35 STREET', '7 AVENUE|AVENUE OF THE AMERICAS|5 AVENUE'],
  ['MN', 'East Village', '10009', 40.7272, -73.9852, 1.8, 'EAST 6 STREET|EAST 7 STREET|SAINT MARKS PLACE|EAST 9 STREET', '2 AVENUE|1 AVENUE|AVENUE A'],
  ['MN', 'Harlem', '10027', 40.8085, -73.9462, 1.4, 'WEST 123 STREET|WEST 124 STREET|WEST 125 STREET|WEST 126 STREET', 'MANHATTAN AVENUE|FREDERICK DOUGLASS BOULEVARD|LENOX AVENUE'],
  ['BX', 'Fordham', '10458', 40.8592, -73.8935, 1.5, 'EAST 183 STREET|EAST 184 STREET|EAST 187 STREET|EAST 188 STREET', 'GRAND CONCOURSE|VALENTINE AVENUE|WEBSTER AVENUE'],
  ['BX', 'Mott Haven', '10454', 40.8112, -73.9175, 1.3, 'EAST 138 STREET|EAST 139 STREET|EAST 140 STREET|EAST 141 STREET', 'ALEXANDER AVENUE|WILLIS AVENUE|BROOK AVENUE'],
  ['BX', 'Riverdale', '10463', 40.8892, -73.9068, 0.5, 'WEST 235 STREET|WEST 236 STREET|WEST 237 STREET|WEST 238 STREET', 'NETHERLAND AVENUE|JOHNSON AVENUE|RIVERDALE AVENUE'],
  ['BK', 'Park Slope', '11215', 40.6742, -73.9792, 1, 'GARFIELD PLACE|CARROLL STREET|PRESIDENT STREET|UNION STREET', '5 AVENUE|6 AVENUE|7 AVENUE'],
  ['BK', 'Crown Heights', '11216', 40.6748, -73.9505, 1.3, 'STERLING PLACE|MARLOW STREET|PROSPECT PLACE|BERGEN STREET', 'BEDFORD AVENUE|ROGERS AVENUE|NOSTRAND AVENUE'],
  ['BK', 'Bay Ridge', '11209', 40.6262, -74.0268, 0.6, '82 STREET|81 STREET|80 STREET|79 STREET', 'RIDGE BOULEVARD|3 AVENUE|4 AVENUE'],
  ['QN', 'Astoria', '11103', 40.7632, -73.9175, 1.1, '34 AVENUE|BROADWAY|31 AVENUE|30 AVENUE', '35 STREET|STEINWAY STREET|43 STREET'],
  ['QN', 'Jackson Heights', '11372', 40.7512, -73.8842, 1.2, 'ROOSEVELT AVENUE|37 AVENUE|35 AVENUE|NORTHERN BOULEVARD', '79 STREET|82 STREET|85 STREET'],
  ['QN', 'Forest Hills', '11375', 40.7182, -73.8448, 0.5, 'JUNO STREET|LARKSPUR LANE|BURNS STREET|AUSTIN STREET', 'YELLOWSTONE BOULEVARD|CONTINENTAL AVENUE|ASCAN AVENUE'],
  ['SI', 'St. George', '10301', 40.6392, -74.0815, 0.8, 'VICTORY BOULEVARD|BENZIGER AVENUE|FORT PLACE|WALL STREET', 'WESTERVELT AVENUE|DANIEL LOW TERRACE|BAY STREET'],
  ['SI', 'New Dorp', '10306', 40.5732, -74.1165, 0.4, 'BEACH AVENUE|ROSS AVENUE|ROSE AVENUE|NEW DORP LANE', 'RICHMOND ROAD|CLAWSON STREET|HYLAN BOULEVARD'],
  ['SI', 'Tottenville', '10307', 40.5112, -74.2365, 0.15, 'CLERMONT AVENUE|PITTSVILLE AVENUE|AMBOY ROAD|CRAIG AVENUE', 'MAIN STREET|YETMAN AVENUE|SLEIGHT AVENUE'],
];

export const NEIGHBOURHOODS: Neighbourhood[] = SKETCHES.map(
  ([borough, name, zip, lat, lon, bustle, streets, avenues], index) => ({
    index,
    name,
    borough: SAMPLE_BOROUGHS[borough],
    zip,
    centre: {lat, lon},
    area: rectangle({lat, lon}, 2000, 2000),
    bustle,
    streets: streets.split('|'),
    avenues: avenues.split('|'),
  }),
);
