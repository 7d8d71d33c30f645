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

/** The lot on City Planning's map. */
export const lotUrl = (bbl: string): string =>
  `https://zola.planning.nyc.gov/l/lot/${bbl[0]}/${Number(bbl.slice(1, 6))}/${Number(bbl.slice(6))}`;
