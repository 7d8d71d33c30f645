import {SAMPLE_BOROUGHS} from '../city/boroughs.ts';
import type {Table} from '../portal/table.ts';

export const boroughTables: Table[] = ['gthc-hcne', 'wh2p-dxnf'].map(id => ({
  id,
  columns: {the_geom: 'multipolygon', borocode: 'number', boroname: 'text'},
  generate: () =>
    Object.values(SAMPLE_BOROUGHS).map(({outline, digit, name}) => ({
      the_geom: outline,
      borocode: digit,
      boroname: name,
    })),
}));
