import type {Point} from '@city/contract';
import {samplePhone} from '../city/districts.ts';
import {SCHOOLS, type School} from '../city/schools.ts';
import type {PortalRow, Table} from '../portal/table.ts';

export const schoolRow = (
  dbn: string,
  {lat, lon}: Point,
  cells: PortalRow = {},
): PortalRow => ({
  system_code: dbn,
  location_name: `P.S. ${dbn.slice(3)}`,
  grades_final_text: 'PK,0K,01,02,03,04,05',
  managed_by_name: dbn.startsWith('84') ? 'Charter' : 'DOE',
  location_type_description: 'General Academic',
  status_descriptions: 'Open',
  latitude: lat,
  longitude: lon,
  ...cells,
});

export const schoolTable: Table = {
  id: 'wg9x-4ke6',
  columns: {
    system_code: 'text',
    location_name: 'text',
    primary_address_line_1: 'text',
    principal_phone_number: 'text',
    grades_final_text: 'text',
    grades_text: 'text',
    managed_by_name: 'text',
    location_type_description: 'text',
    status_descriptions: 'text',
    latitude: 'text',
    longitude: 'text',
  },
  generate: ({random}) =>
    SCHOOLS.map(school =>
      schoolRow(school.dbn, school, {
        location_name: school.name,
        grades_final_text: school.grades,
        primary_address_line_1: `${random.integer({min: 100, max: 290})} ${random.pickone(school.neighbourhood.avenues)}`,
        principal_phone_number: samplePhone(718, school.number),
      }),
    ),
};

export const qualityRow = (
  dbn: string,
  metric: string,
  value?: number,
  cells: PortalRow = {},
): PortalRow => ({
  dbn,
  school_year: 2024,
  report_type: /grad|_hs_/.test(metric) ? 'HS' : 'EMS',
  metric_variable_name: metric,
  metric_value: value?.toFixed(3),
  ...cells,
});

/** A school reports a metric if it teaches one of these grades. */
const METRICS: [name: string, grades: RegExp, usual: number, spread: number][] =
  [
    ['prof_pct_ela_all', /0[3-8]/, 0.58, 0.22],
    ['prof_pct_mth_all', /0[3-8]/, 0.56, 0.25],
    ['attendance_k8_all', /0[3-8]/, 0.92, 0.03],
    ['attendance_k3_all', /02$/, 0.91, 0.03],
    ['grad_pct_4_all', /12/, 0.87, 0.08],
    ['attendance_hs_all', /12/, 0.88, 0.05],
  ];

function reportOf(
  {dbn, name, grades}: School,
  random: Chance.Chance,
): PortalRow[] {
  const standing = random.floating({min: -1, max: 1});
  return METRICS.filter(([, taught]) => taught.test(grades)).map(
    ([metric, , usual, spread]) => {
      const similar = usual + standing * spread;
      return qualityRow(
        dbn,
        metric,
        similar + random.floating({min: -0.4, max: 0.4}) * spread,
        {
          school_name: name,
          comparison_group_average: similar.toFixed(3),
        },
      );
    },
  );
}

export const schoolQualityTable: Table = {
  id: 'dnpx-dfnc',
  columns: {
    dbn: 'text',
    school_year: 'number',
    school_name: 'text',
    report_type: 'text',
    metric_variable_name: 'text',
    metric_value: 'number',
    comparison_group_average: 'number',
  },
  generate: ({random}) => SCHOOLS.flatMap(school => reportOf(school, random)),
};
