import type {Day, ReportPart, ViolationRecord} from '@city/contract';
import {isDuring, windowEnding} from '../../common/calendar.ts';
import {tally} from '../../common/collections.ts';
import {ENFORCEMENT_PROGRAM} from '../../datasets/housing-orders.ts';

export function summarize(
  records: ViolationRecord[],
  today: Day,
): ReportPart<'violations'>['summary'] {
  const open = records.filter(({status}) => status === 'open');
  const dates = open.flatMap(({date}) => date ?? []).sort();
  const lastYear = windowEnding(today, 365);
  const byHazard = {immediate: 0, hazardous: 0, minor: 0, unrated: 0};
  open.forEach(({hazard}) => byHazard[hazard]++);
  return {
    count: open.length,
    closedCount: records.filter(({status}) => status === 'closed').length,
    byHazard,
    byTopic: tally(open, ({topic}) => topic),
    fromLastYear: dates.filter(date => isDuring(date, lastYear)).length,
    oldestAt: dates[0],
    rentImpairing: open.filter(({rentImpairing}) => rentImpairing).length,
    unpaidDollars: records.reduce(
      (sum, {unpaidDollars = 0}) => sum + unpaidDollars,
      0,
    ),
    inEnforcementProgram: open.some(({title}) => title === ENFORCEMENT_PROGRAM),
  };
}
