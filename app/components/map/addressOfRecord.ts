import {
  BOROUGH_NAMES,
  boroughOfDigit,
  type Address,
  type MapRecord,
} from '@city/contract';
import {findAddresses, findNearestAddress} from '../../services/api/geocode';
import {gapBetween} from './model/pins';

/** About 200 m: a match any farther off is a namesake. */
const SAME_PLACE_DEGREES = 0.0018;

const houseNumber = (label: string): string | undefined =>
  /^\d[\d-]*[A-Z]?(?= )/.exec(label)?.[0];

/** The city often puts a record's point in the street, where the nearest building is a neighbor. */
export async function addressOfRecord(record: MapRecord): Promise<Address> {
  const {address = '', bin, lat, lon} = record;
  const borough = bin ? boroughOfDigit(bin.charAt(0)) : undefined;
  const label = borough ? `${address}, ${BOROUGH_NAMES[borough]}, NY` : address;
  const matches = houseNumber(address)
    ? (await findAddresses(label)).addresses
    : [];
  const listed = matches.find(match =>
    bin
      ? match.bin === bin
      : houseNumber(match.label) === houseNumber(address) &&
        gapBetween(match, record) < SAME_PLACE_DEGREES,
  );
  if (listed) {
    return listed;
  }
  return address && borough
    ? {label, lat, lon, borough, bin}
    : findNearestAddress(record);
}
