import {LIFETIME_SEC, type SchoolResult} from '@city/contract';
import {uniqueBy} from '../common/collections.ts';
import {code, number, required, text} from '../sources/column-types.ts';
import {defineDataset, type Row} from '../sources/dataset.ts';
import {and, atLeast, columns, oneOf} from '../sources/soql.ts';

/** The state tests changed in 2022-23, and earlier scores do not compare. */
const FIRST_YEAR = 2022;
const TRANSFER_SCHOOL = 'HST';

/** In the order in which they are shown. */
const MEASURES: Record<string, SchoolResult['measure']> = {
  prof_pct_ela_all: 'reading',
  prof_pct_mth_all: 'math',
  grad_pct_4_all: 'graduation',
  grad_pct_6_all: 'sixYearGraduation',
  attendance_k8_all: 'attendance',
  attendance_k3_all: 'attendance',
  attendance_hs_all: 'highSchoolAttendance',
};

const column = columns({
  dbn: required(code),
  school_year: required(number),
  school_name: text,
  report_type: text,
  metric_variable_name: required(text),
  metric_value: number,
  comparison_group_average: number,
});

export const schoolQuality = defineDataset({
  id: 'dnpx-dfnc',
  name: 'School quality reports',
  publisher: 'Department of Education',
  use: 'Reading, math, graduation and attendance, beside those of similar schools',
  cadence: 'Yearly',
  columns: column,
  key: column.dbn,
  only: and(
    atLeast(column.school_year, FIRST_YEAR),
    oneOf(column.metric_variable_name, Object.keys(MEASURES)),
  ),
  copy: {checkEverySec: LIFETIME_SEC.civic},
});

const asPercent = (share?: number): number | undefined =>
  share !== undefined && share >= 0 && share <= 1
    ? // 0.285 * 100 is 28.499…, which would round down.
      Math.round(Number((share * 100).toFixed(6)))
    : undefined;

function resultOf(row: Row<typeof schoolQuality>): SchoolResult[] {
  const measure = MEASURES[row.metric_variable_name];
  const percent = asPercent(row.metric_value);
  // A transfer school takes students who are behind, so the city judges it over six years.
  const unfitting =
    row.report_type === TRANSFER_SCHOOL ? 'graduation' : 'sixYearGraduation';
  if (!measure || measure === unfitting || percent === undefined) {
    return [];
  }
  const similarPercent = asPercent(row.comparison_group_average);
  return [{measure, year: row.school_year, percent, similarPercent}];
}

/** One school's newest name, and its newest figure of each measure. */
export function latestReport(rows: Row<typeof schoolQuality>[]): {
  name?: string;
  results: SchoolResult[];
} {
  const newest = [...rows].sort((a, b) => b.school_year - a.school_year);
  const order = Object.values(MEASURES);
  return {
    name: newest[0]?.school_name,
    results: uniqueBy(newest.flatMap(resultOf), ({measure}) => measure).sort(
      (a, b) => order.indexOf(a.measure) - order.indexOf(b.measure),
    ),
  };
}
