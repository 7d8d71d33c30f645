import {
  COMPASS_NAMES,
  compassSchema,
  curbName,
  LIFETIME_SEC,
  type Compass,
  type Curb,
  type ParkingSign,
} from '@city/contract';
import {digest} from '../common/digest.ts';
import {remembered} from '../common/remembered.ts';
import {streetName} from '../common/street-name.ts';
import {squeeze} from '../common/text.ts';
import {number, text, timestamp} from '../sources/column-types.ts';
import {defineDataset, rowUrl, type Row} from '../sources/dataset.ts';
import {pointOf} from '../sources/position.ts';
import {columns, equals} from '../sources/soql.ts';
import {atStatePlane} from '../sources/state-plane.ts';
import {readSign} from './sign-grammar/read-sign.ts';

const column = columns({
  order_number: text,
  on_street: text,
  on_street_suffix: text,
  from_street: text,
  to_street: text,
  side_of_street: text,
  sign_description: text,
  arrow_direction: text,
  distance_from_intersection: number,
  sign_design_voided_on_date: timestamp,
  sign_x_coord: number,
  sign_y_coord: number,
  record_type: text,
});

export const parkingSigns = defineDataset({
  id: 'nfid-uabd',
  name: 'Parking signs',
  publisher: 'Department of Transportation',
  use: 'Street cleaning and other parking rules on each curb',
  cadence: 'Daily',
  columns: column,
  position: atStatePlane(column.sign_x_coord, column.sign_y_coord),
  // An order covers the signs of one curb, with or without coordinates.
  key: column.order_number,
  only: equals(column.record_type, 'Current'),
  copy: {checkEverySec: LIFETIME_SEC.section},
});

export type SignRow = Row<typeof parkingSigns>;
export type CurbPlace = Omit<Curb, 'cleanings' | 'suspended'>;

const nameOf = remembered(streetName);
const readingOf = remembered(readSign);

const shortDigest = (...parts: unknown[]): string =>
  digest(JSON.stringify(parts)).slice(0, 16);

const compass = (cell = ''): Compass | undefined =>
  compassSchema.options.find(point =>
    [point.toLowerCase(), COMPASS_NAMES[point]].includes(
      cell.trim().toLowerCase(),
    ),
  );

/** A divided street has an east side on each roadway: "E RDWY" and "W RDWY". */
function roadway(suffix: string): string {
  const point = compass(/^(\w) RDWY$/.exec(suffix)?.[1]);
  return point ? `${COMPASS_NAMES[point]} roadway` : suffix;
}

export function curbOf(row: SignRow): CurbPlace {
  const suffix = roadway(squeeze(row.on_street_suffix ?? ''));
  const street =
    nameOf(row.on_street ?? 'Unnamed street') + (suffix && ` (${suffix})`);
  const side = compass(row.side_of_street);
  // The two sides of a block often name its corners in opposite orders.
  const between =
    row.from_street &&
    row.to_street &&
    [row.from_street, row.to_street].map(nameOf).sort().join(' and ');
  return {id: shortDigest(street, side, between), street, side, between};
}

export function signRecord(row: SignRow): ParkingSign {
  const {order_number: order, sign_description: signText = ''} = row;
  const {id: curbId, ...curb} = curbOf(row);
  const {arrow, ...reading} = readingOf(signText);
  return {
    // The city gives a sign no id, so it is known by its place and its words.
    id: `parking-${shortDigest(curbId, row.distance_from_intersection, row.sign_x_coord, row.sign_y_coord, signText, row.arrow_direction)}`,
    datasetId: parkingSigns.id,
    kind: 'parking',
    ...reading,
    detail: curbName(curb),
    signText,
    curbId,
    ...curb,
    arrow: arrow === 'one' ? (compass(row.arrow_direction) ?? arrow) : arrow,
    olderDesign: row.sign_design_voided_on_date ? true : undefined,
    ...pointOf(parkingSigns.position, row),
    sourceUrl: order
      ? rowUrl(parkingSigns.id, column.order_number, order)
      : parkingSigns.url,
  };
}
