import {TROUBLED, type Building} from '../city/buildings.ts';
import {daysAgo, stamp} from '../city/days.ts';
import {befallen, whereItStands} from '../city/upkeep.ts';
import type {Generation, PortalRow, Table} from '../portal/table.ts';

type RowFactory = (
  building: Building,
  day: string,
  cells?: PortalRow,
) => PortalRow;

function numbered(key: string, date: string, usual: PortalRow): RowFactory {
  let serial = 400_000;
  return (building, day, cells) => ({
    [key]: serial++,
    [date]: stamp(day),
    ...whereItStands(building),
    ...usual,
    ...cells,
  });
}

export const vacateOrderRow = numbered(
  'vacate_order_number',
  'vacate_effective_date',
  {
    primary_vacate_reason: 'Fire Damage',
    vacate_type: 'Partial',
    number_of_vacated_units: 2,
  },
);

export const courtCaseRow = numbered('litigationid', 'caseopendate', {
  casetype: 'Tenant Action',
  casestatus: 'CLOSED',
});

export const evictionRow = numbered('docket_number', 'executed_date', {
  residential_commercial_ind: 'Residential',
});

const nowAndThen = (row: RowFactory, generation: Generation): PortalRow[] =>
  befallen(0.01, generation).map(building =>
    row(building, daysAgo(generation.random.integer({min: 20, max: 3000}))),
  );

const PLACE: Table['columns'] = {
  bin: 'text',
  bbl: 'text',
  latitude: 'text',
  longitude: 'text',
};

export const enforcementTables: Table[] = [
  {
    id: 'tb8q-a3ar',
    columns: {
      vacate_order_number: 'number',
      bin: 'number',
      bbl: 'number',
      latitude: 'number',
      longitude: 'number',
      primary_vacate_reason: 'text',
      vacate_type: 'text',
      number_of_vacated_units: 'number',
      vacate_effective_date: 'calendar_date',
      actual_rescind_date: 'calendar_date',
    },
    generate: () => [
      vacateOrderRow(TROUBLED, daysAgo(41)),
      vacateOrderRow(TROUBLED, daysAgo(1900), {
        primary_vacate_reason: 'Illegal Occupancy',
        number_of_vacated_units: 1,
        actual_rescind_date: stamp(daysAgo(1650)),
      }),
    ],
  },
  {
    id: '59kj-x8nc',
    columns: {
      ...PLACE,
      litigationid: 'number',
      casetype: 'text',
      casestatus: 'text',
      findingofharassment: 'text',
      caseopendate: 'calendar_date',
    },
    generate: generation => [
      courtCaseRow(TROUBLED, daysAgo(75), {casestatus: 'PENDING'}),
      courtCaseRow(TROUBLED, daysAgo(690), {casetype: 'Heat and Hot Water'}),
      courtCaseRow(TROUBLED, daysAgo(1200), {
        casetype: 'Tenant Action/Harrassment',
        findingofharassment: 'After Trial',
      }),
      ...nowAndThen(courtCaseRow, generation),
    ],
  },
  {
    id: '6z8x-wfk4',
    columns: {
      ...PLACE,
      docket_number: 'text',
      residential_commercial_ind: 'text',
      executed_date: 'calendar_date',
    },
    generate: generation => [
      ...[130, 420, 510, 2700].map(age => evictionRow(TROUBLED, daysAgo(age))),
      ...nowAndThen(evictionRow, generation),
    ],
  },
];
