import {districtOf} from '../city/districts.ts';
import {NEIGHBOURHOODS, type Neighbourhood} from '../city/neighbourhoods.ts';
import {schoolOf} from '../city/schools.ts';
import type {PortalRow, Table} from '../portal/table.ts';

const ELEMENTARY_CHOICE = [1, 7];
const MIDDLE_CHOICE = [1, 5, 7, 15];

function elementaryZone(place: Neighbourhood): PortalRow {
  const district = districtOf(place, 'school');
  if (ELEMENTARY_CHOICE.includes(district)) {
    return {
      remarks: `District ${district} is a choice district. No zoned school.`,
    };
  }
  const [main, early] = [
    schoolOf(place, 'elementary'),
    schoolOf(place, 'earlyYears'),
  ];
  return place.name === 'Fordham'
    ? {
        dbn: `${early.dbn},${main.dbn}`,
        remarks: `Shared Zone: PS ${early.number} (Grades K-2) and PS ${main.number} (Grades K-5) share a zone.`,
      }
    : {dbn: main.dbn};
}

function middleZone(place: Neighbourhood): PortalRow {
  const district = districtOf(place, 'school');
  return MIDDLE_CHOICE.includes(district)
    ? {remarks: `Zoned to District ${district}. No zoned school.`}
    : {dbn: schoolOf(place, 'middle').dbn};
}

const highZone = (place: Neighbourhood): PortalRow =>
  ['QN', 'SI'].includes(place.borough.code)
    ? {dbn: schoolOf(place, 'high').dbn}
    : {remarks: 'Citywide High School Choice'};

export const schoolZoneTables: Table[] = Object.entries({
  'cmjf-yawu': elementaryZone,
  't26j-jbq7': middleZone,
  'ruu9-egea': highZone,
}).map(([id, zone]) => ({
  id,
  columns: {the_geom: 'multipolygon', dbn: 'text', remarks: 'text'},
  generate: () =>
    NEIGHBOURHOODS.map(place => ({the_geom: place.area, ...zone(place)})),
}));
