import type {Generation, PortalRow} from '../portal/table.ts';
import {buildingAt, BUILDINGS, type Building} from './buildings.ts';

/** On an invented street, as the troubled building is. */
export const PUBLIC_HOUSING: Building = buildingAt('302 MARLOW STREET');

/** The buildings whose owners must register them. */
export const RENTALS: Building[] = BUILDINGS.filter(
  building => building.homes > 2 && building !== PUBLIC_HOUSING,
);

const SHARE = {min: 0, max: 0.9999};

const ORDINARY = BUILDINGS.filter(
  building => building.condition === 'ordinary' && building !== PUBLIC_HOUSING,
);

/** Each ordinary, privately owned building, once for every event that befalls it. */
export const befallen = (
  perHome: number,
  {random, scale}: Generation,
): Building[] =>
  ORDINARY.flatMap(building => {
    const neglect = 3 * random.floating(SHARE) ** 2;
    const events = building.homes * perHome * neglect * scale;
    return Array<Building>(Math.floor(events + random.floating(SHARE))).fill(
      building,
    );
  });

export const whereItStands = ({bin, bbl, lat, lon}: Building): PortalRow => ({
  bin,
  bbl,
  latitude: lat,
  longitude: lon,
});

/** The place and day, as the Buildings Department's older systems write them. */
export const issuedAt = (
  {bin, bbl}: Building,
  day: string,
  lotDigits: number,
): PortalRow => ({
  bin,
  boro: bbl.slice(0, 1),
  block: bbl.slice(1, 6),
  lot: bbl.slice(6).padStart(lotDigits, '0'),
  issue_date: day.replaceAll('-', ''),
});
