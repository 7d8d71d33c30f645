import type {BuildingHistory} from '@city/contract';
import {compact} from '../../../common/lists';
import type {Block, RowView} from '../model/blocks';
import type {Reader} from '../model/presenter';
import {extraRow, type Finding} from './extraRow';
import {ownership} from './ownership';
import {publicHousingRow} from './publicHousing';
import {
  describeBedbugs,
  describeComplaints,
  describeCourtCases,
  describeEvictions,
} from './tenantHistory';
import {describeVacateOrders} from './vacateOrders';

const SUBJECTS = {
  vacate: {
    title: 'Vacate orders',
    about:
      'Orders by the housing department to empty homes that are unsafe. Those of the fire and buildings departments are not included.',
  },
  complaints: {
    title: 'Tenant complaints',
    about:
      'Made through 311, so the 311 section counts them too. One complaint can name several problems.',
  },
  bedbugs: {
    title: 'Bedbugs',
    about:
      'Owners of three or more homes must report each year. The figures are their own.',
  },
  court: {
    title: 'Housing court cases',
    about:
      'Cases that tenants or the city brought against the owner. Cases against tenants are not included.',
  },
  evictions: {
    title: 'Evictions',
    about: 'Evictions from homes that a city marshal carried out.',
  },
};

const NOT_LISTED: Finding = {
  subtitle: 'Not covered for public housing',
  details: [],
};

function heat({complaints, isPublicHousing}: BuildingHistory): Block | false {
  if (typeof complaints !== 'object') {
    return false;
  }
  const heading = 'Heat and hot water complaints';
  const bars = complaints.winters.map(({startYear, count, ended}) => ({
    label: `Winter ${startYear}–${String(startYear + 1).slice(2)}${ended ? '' : ', so far'}`,
    value: count,
  }));
  return bars.some(({value}) => value > 0)
    ? {type: 'bars', heading, bars}
    : isPublicHousing === false && {
        type: 'text',
        heading,
        text: 'None in the last two winters.',
      };
}

export function buildingHistory(
  history: BuildingHistory,
  reader: Reader,
): Block[] {
  const rows = compact<RowView>([
    publicHousingRow(history),
    extraRow(SUBJECTS.vacate, history.vacateOrders, describeVacateOrders),
    extraRow(SUBJECTS.complaints, history.complaints, found =>
      history.isPublicHousing && found.count + found.openCount === 0
        ? NOT_LISTED
        : describeComplaints(found),
    ),
    extraRow(SUBJECTS.bedbugs, history.bedbugs, describeBedbugs),
    extraRow(SUBJECTS.court, history.courtCases, describeCourtCases),
    extraRow(SUBJECTS.evictions, history.evictions, describeEvictions),
  ]);
  return compact<Block>([
    heat(history),
    {type: 'rows', heading: 'Building history', rows},
    {
      type: 'facts',
      heading: 'Who runs it',
      facts: ownership(history, reader),
    },
  ]);
}
