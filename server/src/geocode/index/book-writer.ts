import {boroughOfDigit, usableBin, type Point} from '@city/contract';
import type {Database} from 'better-sqlite3';
import {streetName} from '../../common/street-name.ts';
import {addressPoints} from '../../datasets/addresses.source.ts';
import {footprints, lotsUnder} from '../../datasets/footprints.source.ts';
import type {Row} from '../../sources/dataset.ts';
import {pointOf} from '../../sources/position.ts';
import type {RowOf} from '../../sources/soql.ts';
import {readRange, type NumberRange} from '../text/house-number.ts';

/** Raise it when the tables change, or the way in which a number or a name is written. */
export const BOOK_LAYOUT = '2';

const GARAGE_CODE = '5110';

/** Without the outlines, which are most of the dataset's size. */
export const LOT_COLUMNS = {
  bin: footprints.columns.bin,
  base_bbl: footprints.columns.base_bbl,
  mappluto_bbl: footprints.columns.mappluto_bbl,
  feature_code: footprints.columns.feature_code,
};

export type Building = {bin: string; bbl?: string; garage: number};

/** A street is in the city's spelling, and a borough is its digit. */
export type Listing = Point & {
  range: NumberRange;
  borough?: string;
  street?: string;
  zip?: string;
  bin?: string;
};

type BookWriter = {
  addListing(listing: Listing): void;
  addBuilding(building: Building): void;
  addPoints(rows: Row<typeof addressPoints>[]): void;
  addFootprints(rows: RowOf<typeof LOT_COLUMNS>[]): void;
  /** Indexing once at the end is quicker than keeping an index in order. */
  finish(): void;
};

function listingOf(row: Row<typeof addressPoints>): Listing[] {
  const point = pointOf(addressPoints.position, row);
  const range = readRange(
    [row.house_number, row.house_number_suffix].join(' '),
    [row.house_number_range, row.house_number_range_suffix].join(' '),
  );
  const {
    boroughcode: borough,
    full_street_name: street,
    zipcode: zip,
    bin,
  } = row;
  return point && range
    ? [{lat: point.lat, lon: point.lon, range, borough, street, zip, bin}]
    : [];
}

function buildingOf(row: RowOf<typeof LOT_COLUMNS>): Building[] {
  const bin = usableBin(row.bin);
  const [bbl] = lotsUnder(row);
  return bin
    ? [{bin, bbl, garage: Number(row.feature_code === GARAGE_CODE)}]
    : [];
}

/** Creates the tables of an address book. */
export function bookWriter(db: Database): BookWriter {
  db.exec(`
    CREATE TABLE streets (id INTEGER PRIMARY KEY, borough TEXT NOT NULL, name TEXT NOT NULL);
    CREATE TABLE buildings (bin INTEGER PRIMARY KEY, bbl TEXT, garage INTEGER NOT NULL);
    CREATE TABLE listings (
      street INTEGER NOT NULL, low INTEGER NOT NULL, low_suffix TEXT NOT NULL,
      high INTEGER NOT NULL, high_suffix TEXT NOT NULL,
      zip TEXT, bin INTEGER, lat REAL NOT NULL, lon REAL NOT NULL);`);
  const newStreet = db.prepare(
    'INSERT INTO streets (borough, name) VALUES (?, ?)',
  );
  const newListing = db.prepare(
    'INSERT INTO listings VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)',
  );
  // Where a house and its garage share a number, the house stands for both.
  const newBuilding = db.prepare(`
    INSERT INTO buildings VALUES (?, ?, ?) ON CONFLICT DO UPDATE
    SET (bbl, garage) = (excluded.bbl, excluded.garage) WHERE garage`);
  const streetIds = new Map<string, number | bigint>();

  function addListing({
    range,
    borough: digit = '',
    street,
    zip,
    bin,
    lat,
    lon,
  }: Listing): void {
    const borough = boroughOfDigit(digit);
    if (borough && street) {
      const id =
        streetIds.get(borough + street) ??
        newStreet.run(borough, streetName(street)).lastInsertRowid;
      streetIds.set(borough + street, id);
      const cityZip = zip?.match(/^1[01]\d{3}/)?.[0];
      newListing.run(
        id,
        range.low,
        range.lowSuffix,
        range.high,
        range.highSuffix,
        cityZip,
        usableBin(bin),
        lat,
        lon,
      );
    }
  }

  function addBuilding({bin, bbl, garage}: Building): void {
    newBuilding.run(bin, bbl, garage);
  }

  return {
    addListing,
    addBuilding,
    addPoints: db.transaction(rows =>
      rows.flatMap(listingOf).forEach(addListing),
    ),
    addFootprints: db.transaction(rows =>
      rows.flatMap(buildingOf).forEach(addBuilding),
    ),
    finish: () =>
      db.exec(`CREATE INDEX listings_by_building ON listings (bin);
               CREATE INDEX listings_by_number ON listings (street, low, high);
               CREATE INDEX listings_by_position ON listings (lat, lon);`),
  };
}
