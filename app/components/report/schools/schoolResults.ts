import type {SchoolResult} from '@city/contract';
import {dotted, listed} from '../../../common/lists';
import type {Fact} from '../model/blocks';

const MEASURES: Record<
  SchoolResult['measure'],
  {label: string; phrase: string}
> = {
  reading: {label: 'At grade level in reading', phrase: 'reading'},
  math: {label: 'At grade level in math', phrase: 'math'},
  graduation: {
    label: 'Graduate in four years',
    phrase: 'graduate in four years',
  },
  sixYearGraduation: {
    label: 'Graduate in six years',
    phrase: 'graduate in six years',
  },
  attendance: {label: 'Attendance', phrase: 'attendance'},
  highSchoolAttendance: {label: 'High school attendance', phrase: 'attendance'},
};

/** "2024–25". */
export const schoolYear = (year: number): string =>
  `${year}–${String(year + 1).slice(2)}`;

export function resultFacts(results?: SchoolResult[]): Fact[] {
  if (!results) {
    return [{label: 'Results', value: 'Could not be checked', tone: 'caution'}];
  }
  if (results.length === 0) {
    return [{label: 'Recent results', value: 'None published'}];
  }
  return results.map(({measure, percent, similarPercent, year}) => ({
    label: MEASURES[measure].label,
    value: `${percent}%`,
    note: dotted(
      similarPercent !== undefined && `Similar schools: ${similarPercent}%`,
      schoolYear(year),
    ),
  }));
}

/** The newest year's leading figures: "85% at grade level in reading and 88% in math (2024–25)". */
export function resultsInBrief(
  results: SchoolResult[] = [],
): string | undefined {
  const year = Math.max(...results.map(result => result.year));
  const newest = results.filter(result => result.year === year);
  const [first] = newest;
  if (!first) {
    return undefined;
  }
  const tests = newest
    .filter(({measure}) => measure === 'reading' || measure === 'math')
    .map(
      ({measure, percent}, index) =>
        `${percent}% ${index === 0 ? 'at grade level ' : ''}in ${MEASURES[measure].phrase}`,
    );
  const figures =
    listed(tests) || `${first.percent}% ${MEASURES[first.measure].phrase}`;
  return `${figures} (${schoolYear(year)})`;
}
