import {dayOf, type CollisionRecord} from '@city/contract';
import {recordDate} from '../common/calendar.ts';
import {streetName} from '../common/street-name.ts';
import {sentenceCase, titleCase} from '../common/text.ts';
import {
  code,
  number,
  required,
  text,
  timestamp,
} from '../sources/column-types.ts';
import {defineDataset, rowUrl, type Row} from '../sources/dataset.ts';
import {atLatLon, pointOf} from '../sources/position.ts';
import {columns} from '../sources/soql.ts';

const column = columns({
  collision_id: required(code),
  crash_date: timestamp,
  crash_time: text,
  number_of_persons_injured: number,
  number_of_persons_killed: number,
  contributing_factor_vehicle_1: text,
  on_street_name: text,
  off_street_name: text,
  cross_street_name: text,
  latitude: number,
  longitude: number,
});

export const collisions = defineDataset({
  id: 'h9gi-nx95',
  name: 'Motor vehicle collisions',
  publisher: 'Police Department',
  use: 'Traffic crashes on the map',
  cadence: 'Daily, about four days behind',
  columns: column,
  date: column.crash_date,
  position: atLatLon(column.latitude, column.longitude),
});

type Collision = Row<typeof collisions>;

/** Despite their names, `off_street_name` is the cross street and `cross_street_name` a house's address. */
function placeOf(row: Collision): string | undefined {
  const streets = [row.on_street_name, row.off_street_name].flatMap(name =>
    name?.trim() ? streetName(name) : [],
  );
  return (
    streets.join(' at ') || titleCase(row.cross_street_name ?? '') || undefined
  );
}

export function collisionRecord(row: Collision): CollisionRecord {
  const {crash_date: day, contributing_factor_vehicle_1: factor = ''} = row;
  const clock = row.crash_time?.match(/^([01]?\d|2[0-3]):[0-5]\d$/)?.[0];
  return {
    id: `collision-${row.collision_id}`,
    datasetId: collisions.id,
    kind: 'collisions',
    title: 'Traffic crash',
    detail: /^(Unspecified|\d*)$/.test(factor)
      ? undefined
      : sentenceCase(factor),
    injured: row.number_of_persons_injured,
    killed: row.number_of_persons_killed,
    date: recordDate(day),
    occurredAt: recordDate(
      day && clock && `${dayOf(day)}T${clock.padStart(5, '0')}:00`,
    ),
    address: placeOf(row),
    ...pointOf(collisions.position, row),
    sourceUrl: rowUrl(collisions.id, column.collision_id, row.collision_id),
  };
}
