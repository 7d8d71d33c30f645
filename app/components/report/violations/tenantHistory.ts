import type {
  BedbugFiling,
  CourtCase,
  Evictions,
  HousingComplaints,
} from '@city/contract';
import {formatDay, formatPeriod} from '../../../common/dates';
import {dotted} from '../../../common/lists';
import {counted, formatNumber} from '../../../common/numbers';
import {tallyFacts, type Finding} from './extraRow';

export const describeComplaints = ({
  count,
  openCount,
  period,
  byType,
}: HousingComplaints): Finding => ({
  subtitle: dotted(
    `${count > 0 ? formatNumber(count) : 'None'} in 12 months`,
    openCount > 0 && `${formatNumber(openCount)} open now`,
  ),
  meta: formatPeriod(period),
  details: tallyFacts(byType),
});

function infestation({infested, homes}: BedbugFiling): string {
  if (!infested) {
    return infested === 0 ? 'None, says the owner' : 'Filed without a figure';
  }
  return homes && homes >= infested
    ? `In ${formatNumber(infested)} of ${counted(homes, 'home')}`
    : `In ${counted(infested, 'home')}`;
}

const filingYear = ({periodEnd}: BedbugFiling): string =>
  periodEnd ? `Year to ${formatDay(periodEnd, 'MMM yyyy')}` : 'Year not given';

export function describeBedbugs(filings: BedbugFiling[]): Finding {
  const [latest, ...earlier] = filings;
  const infestedYears = earlier.filter(({infested}) => infested).length;
  return {
    subtitle: latest ? infestation(latest) : 'No report on file',
    meta:
      latest &&
      dotted(
        filingYear(latest),
        infestedYears > 0 &&
          `infested in ${counted(infestedYears, 'earlier year')}`,
      ),
    details: filings.map(filing => ({
      label: filingYear(filing),
      value: infestation(filing),
      note: dotted(
        filing.cleared && `${formatNumber(filing.cleared)} treated`,
        filing.reinfested &&
          `${formatNumber(filing.reinfested)} infested again`,
      ),
    })),
  };
}

const CASE_STATUSES = {
  pending: 'Pending',
  closed: 'Closed',
  unknown: 'No status',
};

export function describeCourtCases(cases: CourtCase[]): Finding {
  const [latest] = cases;
  const pending = cases.filter(({status}) => status === 'pending').length;
  const findings = cases.filter(({harassmentFound}) => harassmentFound).length;
  return {
    subtitle: dotted(
      latest ? counted(cases.length, 'case') : 'None found',
      pending > 0 && `${formatNumber(pending)} pending`,
      findings > 0 && `${counted(findings, 'finding')} of tenant harassment`,
    ),
    meta: latest?.date && `Latest opened ${formatDay(latest.date)}`,
    details: cases.map(({subject, status, date, harassmentFound}) => ({
      label: subject,
      value: CASE_STATUSES[status ?? 'unknown'],
      note: dotted(
        date && `Opened ${formatDay(date)}`,
        harassmentFound && 'Harassment was found',
      ),
    })),
  };
}

export const describeEvictions = ({
  count,
  latestAt,
  byYear,
}: Evictions): Finding => ({
  subtitle: `${count > 0 ? `${formatNumber(count)} carried out` : 'None found'} since 2017`,
  meta: latestAt && `Latest on ${formatDay(latestAt)}`,
  details: byYear.map(inYear => ({
    label: String(inYear.year),
    value: formatNumber(inYear.count),
  })),
});
