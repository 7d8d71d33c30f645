import {districtOf, type DistrictKind} from '../city/districts.ts';
import {NEIGHBOURHOODS} from '../city/neighbourhoods.ts';
import type {Table} from '../portal/table.ts';

const MAPS: [id: string, column: string, kind: DistrictKind][] = [
  ['872g-cjhh', 'coundist', 'council'],
  ['5crt-au7u', 'boro_cd', 'board'],
  ['5yfv-9hkp', 'assembly_district', 'assembly'],
  ['afns-vxeu', 'st_sen_dist', 'senate'],
  ['j3u5-usz2', 'cong_dist', 'congress'],
  ['y76i-bdw7', 'precinct', 'precinct'],
];

export const districtTables: Table[] = MAPS.map(([id, column, kind]) => ({
  id,
  columns: {the_geom: 'multipolygon', [column]: 'number'},
  generate: () =>
    NEIGHBOURHOODS.map(each => ({
      the_geom: each.area,
      [column]: districtOf(each, kind),
    })),
}));

export const neighbourhoodTable: Table = {
  id: '9nt8-h7nd',
  columns: {the_geom: 'multipolygon', ntaname: 'text'},
  generate: () =>
    NEIGHBOURHOODS.map(({area, name}) => ({the_geom: area, ntaname: name})),
};
