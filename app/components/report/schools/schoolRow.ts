import type {SchoolLevel, SchoolRecord} from '@city/contract';
import {compact, dotted} from '../../../common/lists';
import type {RowView} from '../model/blocks';
import {distanceAway, facts} from '../model/phrases';
import type {Reader} from '../model/presenter';
import {resultFacts, resultsInBrief} from './schoolResults';

export const LEVEL_NAMES: Record<SchoolLevel, string> = {
  elementary: 'Elementary school',
  middle: 'Middle school',
  high: 'High school',
};

export function schoolRow(school: SchoolRecord, reader: Reader): RowView {
  const {id, title, detail, schoolType, results, sourceUrl} = school;
  const zoned = school.status === 'zoned';
  const distance = distanceAway(school, reader);
  return {
    id,
    title,
    subtitle:
      dotted(detail, schoolType, distance) ||
      'See its official page for grades and address',
    meta: results ? resultsInBrief(results) : 'Results could not be checked',
    badge: zoned ? {text: 'Zoned', tone: 'accent'} : undefined,
    tags: compact([
      zoned && 'Zoned',
      ...school.levels.map(level => LEVEL_NAMES[level]),
      schoolType,
    ]),
    link: sourceUrl
      ? {label: 'Official school page', url: sourceUrl}
      : undefined,
    details: [
      ...resultFacts(results),
      ...facts({
        Grades: school.grades,
        Type: schoolType,
        Address: school.address,
        Distance: distance,
        Phone: school.phone,
        'School code': school.dbn,
      }),
    ],
  };
}
