import {LIFETIME_SEC, type SchoolRecord} from '@city/contract';
import {streetName} from '../common/street-name.ts';
import {squeeze} from '../common/text.ts';
import {code, numberAsText, required, text} from '../sources/column-types.ts';
import {defineDataset, type Row} from '../sources/dataset.ts';
import {atWrittenLatLon, pointOf} from '../sources/position.ts';
import {columns, equals} from '../sources/soql.ts';
import {readGrades} from './school-grades.ts';

/** 2019-20: the city has published no later list that carries school numbers. */
export const DIRECTORY_YEAR = 2019;

const column = columns({
  system_code: required(code),
  location_name: text,
  primary_address_line_1: text,
  principal_phone_number: text,
  grades_final_text: text,
  grades_text: text,
  managed_by_name: text,
  location_type_description: text,
  status_descriptions: text,
  latitude: numberAsText,
  longitude: numberAsText,
});

/** Some schools are listed twice, so keep one record of each id. */
export const schoolLocations = defineDataset({
  id: 'wg9x-4ke6',
  name: 'School locations, 2019–20',
  publisher: 'Department of Education',
  use: 'Where public and charter schools are, and the grades they serve',
  cadence: 'No longer updated',
  columns: column,
  key: column.system_code,
  position: atWrittenLatLon(column.latitude, column.longitude),
  only: equals(column.status_descriptions, 'Open'),
  copy: {checkEverySec: LIFETIME_SEC.civic},
});

const SCHOOL_TYPES = new Map<string | undefined, string>([
  ['Charter', 'Charter'],
  ['Special Education', 'Special education'],
  ['Transfer School', 'Transfer school'],
  ['Career Technical', 'Career and technical'],
  ['Home School', 'Home instruction'],
]);

/** A school's number is enough: those opened since the list was made have nothing else. */
export type SchoolRow = Partial<Row<typeof schoolLocations>> & {
  system_code: string;
};

export function schoolRecord(row: SchoolRow): SchoolRecord {
  const dbn = row.system_code;
  const {grades, levels} = readGrades(row.grades_final_text || row.grades_text);
  const [, houseNumber = '', street = ''] =
    /^(\d\S* )?(.*)/.exec(squeeze(row.primary_address_line_1 ?? '')) ?? [];
  return {
    id: `school-${dbn}`,
    datasetId: schoolLocations.id,
    kind: 'schools',
    title: squeeze(row.location_name ?? `School ${dbn}`),
    detail: grades && `${grades.includes(' ') ? 'Grades' : 'Grade'} ${grades}`,
    dbn,
    grades,
    levels,
    schoolType:
      SCHOOL_TYPES.get(row.managed_by_name) ??
      SCHOOL_TYPES.get(row.location_type_description),
    address: houseNumber + streetName(street) || undefined,
    phone: row.principal_phone_number?.match(/\d{3}-\d{3}-\d{4}/)?.[0],
    ...pointOf(schoolLocations.position, row),
    sourceUrl: `https://www.schools.nyc.gov/schools/${encodeURIComponent(dbn.slice(2))}`,
  };
}
