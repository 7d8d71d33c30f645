import {BOROUGHS} from '@city/contract';
import Sqlite from 'better-sqlite3';
import {TROUBLED} from '../../../stand-in/city/buildings.ts';
import {bookWriter} from '../../src/geocode/index/book-writer.ts';
import {matchAddresses} from '../../src/geocode/matcher.ts';
import {readTypedAddress} from '../../src/geocode/text/typed-address.ts';

let serial = 0;

/** An address point on a building of its own, 20 m north of the last one. */
export function point(borough, zipcode, number, street, cells = {}) {
  const digit = BOROUGHS.indexOf(borough) + 1;
  serial++;
  return {
    the_geom: {
      type: 'Point',
      coordinates: [TROUBLED.lon, 40.68 + serial * 0.00018],
    },
    bin: String(digit * 1e6 + 900_000 + serial),
    boroughcode: String(digit),
    zipcode,
    house_number: number,
    full_street_name: street,
    ...cells,
  };
}

/** The matcher over these address points, with no server. */
export function searcherOf(points) {
  const book = new Sqlite(':memory:');
  const writer = bookWriter(book);
  writer.addPoints(points);
  writer.finish();
  return text => {
    const {parses, miss} = readTypedAddress(text);
    return {addresses: matchAddresses([book], parses), ...miss};
  };
}
