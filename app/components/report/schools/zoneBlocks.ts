import type {
  ReportPart,
  SchoolLevel,
  SchoolRecord,
  SchoolZone,
} from '@city/contract';
import {compact} from '../../../common/lists';
import type {Block} from '../model/blocks';
import type {Reader} from '../model/presenter';
import {resultFacts} from './schoolResults';
import {LEVEL_NAMES, schoolRow} from './schoolRow';

export const zonedFor = (
  level: SchoolLevel,
  {zones, items}: ReportPart<'schools'>,
): SchoolRecord[] => items.filter(({dbn}) => zones[level]?.dbns.includes(dbn));

function explainChoice({district, remarks = ''}: SchoolZone): string {
  const priorityArea = /\w+ Priority Area/.exec(remarks)?.[0];
  return compact([
    'No zoned school.',
    district
      ? `Families apply to schools across District ${district}.`
      : 'Students apply to schools across the city.',
    priorityArea && `This address is in its ${priorityArea}.`,
  ]).join(' ');
}

function explain(zone: SchoolZone): string {
  const {type, dbns, remarks} = zone;
  switch (type) {
    case 'zoned':
      return compact([
        dbns.length > 1 &&
          'Which one a child attends can depend on grade, exact address or space.',
        remarks && `The city’s note: “${remarks}”`,
      ]).join(' ');
    case 'choice':
      return explainChoice(zone);
    case 'unzoned':
      return compact([
        'No zoned school.',
        remarks && `The zone map marks this spot “${remarks}”.`,
      ]).join(' ');
    case 'uncovered':
      return 'The city’s zone map does not cover this spot.';
    case 'unpublished':
      return 'These zones are not published yet.';
  }
}

/** One level: its zoned school with results, the schools that share its zone, or why there is none. */
export function zoneBlocks(
  level: SchoolLevel,
  part: ReportPart<'schools'>,
  reader: Reader,
): Block[] {
  const zone = part.zones[level];
  const schools = zonedFor(level, part);
  const text = zone ? explain(zone) : 'The zone could not be checked.';
  const [first] = schools;
  if (!first) {
    return [{type: 'text', heading: LEVEL_NAMES[level], text}];
  }
  const alone = schools.length === 1;
  const rows = schools.map(school => {
    const row = schoolRow(school, reader);
    return {...row, badge: undefined, meta: alone ? undefined : row.meta};
  });
  const shownAbove =
    level === 'middle' && part.zones.elementary?.dbns.join() === first.dbn;
  return compact<Block>([
    {type: 'rows', heading: `Zoned ${level} school${alone ? '' : 's'}`, rows},
    text && {type: 'text', text},
    alone && !shownAbove && {type: 'facts', facts: resultFacts(first.results)},
  ]);
}
