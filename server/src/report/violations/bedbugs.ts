import {dayOf, type BedbugFiling} from '@city/contract';
import {compareText, groupBy, uniqueBy} from '../../common/collections.ts';
import type {bedbugFilings} from '../../datasets/bedbugs.source.ts';
import type {Row} from '../../sources/dataset.ts';

/** A figure that an owner left blank is not a zero. */
function total(figures: (number | undefined)[]): number | undefined {
  const sum = figures.reduce<number>((a, b) => a + (b ?? 0), 0);
  return sum === 0 && figures.includes(undefined) ? undefined : sum;
}

/** One for each yearly period. A building's later filing replaces its earlier one, and buildings add up. */
export function yearlyFilings(
  rows: Row<typeof bedbugFilings>[],
): BedbugFiling[] {
  const latestFirst = [...rows].sort((a, b) =>
    compareText(b.filing_date, a.filing_date),
  );
  const periods = groupBy(latestFirst, row => row.filling_period_end_date);
  return Array.from(periods, ([end, filed]) => {
    const standing = uniqueBy(filed, row => row.building_id ?? row.bin);
    return {
      periodEnd: end && dayOf(end),
      homes: total(standing.map(row => row.of_dwelling_units)),
      infested: total(standing.map(row => row.infested_dwelling_unit_count)),
      cleared: total(standing.map(row => row.eradicated_unit_count)),
      reinfested: total(standing.map(row => row.re_infested_dwelling_unit)),
    };
  }).sort((a, b) => compareText(b.periodEnd, a.periodEnd));
}
