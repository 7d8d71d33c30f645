import {and, equals, oneOf, type Column, type Condition} from './soql.ts';

type Part = Column<string | undefined>;

const partsOf = (bbl: string): [string, string, string] => [
  bbl.slice(0, 1),
  bbl.slice(1, 6),
  bbl.slice(6),
];

/** For a dataset that keeps borough, block and lot as three numbers. */
export const onNumberedLot =
  (borough: Part, block: Part, lot: Part) =>
  (bbl: string): Condition => {
    const [boroughDigit, blockDigits, lotDigits] = partsOf(bbl);
    return and(
      equals(borough, boroughDigit),
      equals(block, String(Number(blockDigits))),
      equals(lot, String(Number(lotDigits))),
    );
  };

/** For the Buildings Department's text columns, which pad a lot to four digits or to five. */
export const onPaddedLot =
  (borough: Part, block: Part, lot: Part) =>
  (bbl: string): Condition => {
    const [boroughDigit, blockDigits, lotDigits] = partsOf(bbl);
    return and(
      equals(borough, boroughDigit),
      equals(block, blockDigits),
      oneOf(lot, [lotDigits, `0${lotDigits}`]),
    );
  };

/** For a dataset with a `bin` column and a ten-digit `bbl` column. */
export const byBinOrBbl = (column: {
  bin: Part;
  bbl: Part;
}): {bin: Part; onLot(bbl: string): Condition} => ({
  bin: column.bin,
  onLot: bbl => equals(column.bbl, bbl),
});
