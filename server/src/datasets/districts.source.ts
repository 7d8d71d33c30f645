import {LIFETIME_SEC} from '@city/contract';
import {code, geometry, required} from '../sources/column-types.ts';
import {defineDataset, type Placed} from '../sources/dataset.ts';
import {atShape} from '../sources/position.ts';
import {columns, type Column} from '../sources/soql.ts';

/** Outlines that divide the city. `key` holds each one's number or name. */
export type DistrictMap = Placed & {key: Column<string | undefined>};

const {the_geom} = columns({the_geom: required(geometry)});

function districtMap(
  id: string,
  keyName: string,
  name: string,
  use: string,
): DistrictMap {
  const key = columns({[keyName]: code})[keyName] as DistrictMap['key'];
  return defineDataset({
    id,
    name,
    use,
    publisher: 'Department of City Planning',
    cadence: 'Quarterly',
    columns: {the_geom, [keyName]: key},
    key,
    position: atShape(the_geom),
    copy: {checkEverySec: LIFETIME_SEC.civic},
  });
}

export const councilDistricts = districtMap(
  '872g-cjhh',
  'coundist',
  'City Council districts',
  'An address’s council district',
);
export const communityDistricts = districtMap(
  '5crt-au7u',
  'boro_cd',
  'Community districts',
  'An address’s community board',
);
export const assemblyDistricts = districtMap(
  '5yfv-9hkp',
  'assembly_district',
  'State Assembly districts',
  'An address’s Assembly district',
);
export const stateSenateDistricts = districtMap(
  'afns-vxeu',
  'st_sen_dist',
  'State Senate districts',
  'An address’s State Senate district',
);
export const congressionalDistricts = districtMap(
  'j3u5-usz2',
  'cong_dist',
  'Congressional districts',
  'An address’s U.S. House district',
);
export const policePrecincts = districtMap(
  'y76i-bdw7',
  'precinct',
  'Police precincts',
  'An address’s police precinct',
);
export const neighborhoods = districtMap(
  '9nt8-h7nd',
  'ntaname',
  'Neighborhood boundaries',
  'The name of an address’s neighborhood',
);
