import {TROUBLED, type Building} from '../city/buildings.ts';
import {daysAgo} from '../city/days.ts';
import {befallen, issuedAt} from '../city/upkeep.ts';
import type {PortalRow, Table} from '../portal/table.ts';

let serial = 39_500_000;

const charge = (section: string, words: string): string =>
  section.padEnd(76) + words;

export const summonsRow = (
  building: Building,
  day: string,
  cells: PortalRow = {},
): PortalRow => ({
  ecb_violation_number: `${serial++}N`,
  ...issuedAt(building, day, 4),
  ecb_violation_status: 'ACTIVE',
  hearing_status: 'IN VIOLATION',
  severity: 'CLASS - 2',
  violation_type: 'Construction',
  section_law_description1: charge('28-105.1', 'WORK WITHOUT A PERMIT'),
  balance_due: 0,
  ...cells,
});

export const summonsTable: Table = {
  id: '6bgk-3dad',
  columns: {
    ecb_violation_number: 'text',
    bin: 'text',
    boro: 'text',
    block: 'text',
    lot: 'text',
    ecb_violation_status: 'text',
    hearing_status: 'text',
    severity: 'text',
    violation_type: 'text',
    section_law_description1: 'text',
    balance_due: 'number',
    issue_date: 'text',
  },
  generate: generation =>
    [
      summonsRow(TROUBLED, daysAgo(3), {
        hearing_status: 'PENDING',
        balance_due: 1250,
      }),
      summonsRow(TROUBLED, daysAgo(290), {
        severity: 'CLASS - 1',
        hearing_status: 'DEFAULT',
        section_law_description1: charge(
          '28-302.1',
          'FAILURE TO MAINTAIN BLDG WALL(S)',
        ),
        balance_due: 12_500,
      }),
      ...befallen(0.02, generation).map(building => {
        const age = generation.random.integer({min: 60, max: 4000});
        return summonsRow(building, daysAgo(age), {
          ecb_violation_status: age < 400 ? 'ACTIVE' : 'RESOLVE',
        });
      }),
    ].map((row, index) => ({
      ...row,
      ecb_violation_number: `${39_000_000 + index}N`,
    })),
};
