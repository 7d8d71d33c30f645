import {code, number, required, text} from '../sources/column-types.ts';
import {defineDataset} from '../sources/dataset.ts';
import {columns} from '../sources/soql.ts';

const column = columns({
  bbl: required(code),
  yearbuilt: number,
  numfloors: number,
  numbldgs: number,
  unitsres: number,
  // Often a private person: compare it in a query, and never select it.
  ownername: text,
});

export const pluto = defineDataset({
  id: '64uk-42ks',
  name: 'Tax lot records (PLUTO)',
  publisher: 'Department of City Planning',
  use: 'Year built, floors, homes, and whether a lot is public housing',
  cadence: 'Quarterly',
  columns: column,
  key: column.bbl,
});
