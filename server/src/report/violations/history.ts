import type {BuildingHistory, Extra} from '@city/contract';
import {bedbugFilings} from '../../datasets/bedbugs.source.ts';
import {evictions} from '../../datasets/evictions.source.ts';
import {housingComplaints} from '../../datasets/housing-complaints.source.ts';
import {housingCourtCases} from '../../datasets/housing-court.source.ts';
import {publicHousingViolations} from '../../datasets/public-housing.source.ts';
import {vacateOrders} from '../../datasets/vacate-orders.source.ts';
import {
  rowsOfBuilding,
  type AboutBuildings,
  type Building,
} from '../../reading/building.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {
  isKnownEmpty,
  lastKnownDay,
  type Measured,
} from '../../reading/publication.ts';
import type {Row} from '../../sources/dataset.ts';
import type {Condition} from '../../sources/soql.ts';
import {yearlyFilings} from './bedbugs.ts';
import {countComplaints, recentOrOpen} from './complaints.ts';
import {
  countEvictions,
  listCourtCases,
  listVacateOrders,
} from './enforcement.ts';
import {countPublicHousing} from './public-housing.ts';
import {registrationsOf} from './registrations.ts';

/** Everything besides violations. Each part is read on its own, and fails on its own. */
export async function historyOf(
  inquiry: Inquiry,
  building: Building,
): Promise<BuildingHistory> {
  async function read<D extends AboutBuildings & Measured, T>(
    dataset: D,
    sumUp: (rows: Row<D>[]) => T,
    where?: Condition,
  ): Promise<Extra<T>> {
    const rows = await rowsOfBuilding(inquiry, dataset, building, where);
    return rows?.length === 0 && isKnownEmpty(inquiry, dataset)
      ? 'unpublished'
      : rows && sumUp(rows);
  }

  const last = lastKnownDay(inquiry, housingComplaints) ?? inquiry.today;
  const [complaints, bedbugs, orders, courtCases, evicted, inPublicHousing] =
    await Promise.all([
      read(
        housingComplaints,
        rows => countComplaints(rows, last),
        recentOrOpen(last),
      ),
      read(bedbugFilings, yearlyFilings),
      read(vacateOrders, listVacateOrders),
      read(housingCourtCases, listCourtCases),
      read(evictions, countEvictions),
      read(publicHousingViolations, countPublicHousing),
    ]);
  return {
    complaints,
    bedbugs,
    vacateOrders: orders,
    courtCases,
    evictions: evicted,
    publicHousingViolations: inPublicHousing,
    registrations: registrationsOf(inquiry, building),
  };
}
