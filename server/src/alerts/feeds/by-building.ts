import {usableBin} from '@city/contract';
import {groupBy} from '../../common/collections.ts';
import {streetAddress} from '../../common/street-address.ts';
import {addressPoints} from '../../datasets/addresses.source.ts';
import type {AboutBuildings} from '../../reading/building.ts';
import {rowsNear} from '../../reading/nearby.ts';
import type {Row} from '../../sources/dataset.ts';
import {pointOf} from '../../sources/position.ts';
import {cell} from '../../sources/soql.ts';
import type {Feed, FeedRecord} from '../feed.ts';

/**
 * Reads a dataset without positions. An area can hold more building numbers than
 * fit in a URL, so the whole city's recent rows are matched to its addresses here.
 */
export const eachRowOfBuildingsNear =
  <D extends AboutBuildings>(
    dataset: D,
    asRecord: (row: Row<D>) => FeedRecord,
  ): Feed['read'] =>
  async (inquiry, {centre, radiusM, period}) => {
    const [rows, addresses] = await Promise.all([
      inquiry.lookUp(dataset, {period}),
      rowsNear(inquiry, addressPoints, {centre, radiusM}),
    ]);
    const doors = groupBy(inquiry.need(addresses), ({row}) => row.bin);
    return inquiry.need(rows).flatMap(row => {
      const bin = usableBin(cell(row, dataset.building.bin));
      const door = bin && doors.get(bin)?.[0];
      if (!door) {
        return [];
      }
      const record = asRecord(row);
      return {
        ...record,
        ...pointOf(addressPoints.position, door.row),
        distanceM: door.distanceM,
        address:
          record.address ??
          streetAddress(door.row.house_number, door.row.full_street_name),
      };
    });
  };
