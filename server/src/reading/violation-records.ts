import {HAZARDS, type ViolationRecord} from '@city/contract';
import {newestFirst, uniqueBy} from '../common/collections.ts';
import {
  buildingViolationRecord,
  buildingViolations,
} from '../datasets/building-violations.source.ts';
import {
  housingViolationRecord,
  housingViolations,
} from '../datasets/housing-violations.source.ts';
import {
  safetyViolationRecord,
  safetyViolations,
} from '../datasets/safety-violations.source.ts';
import {summonses, summonsRecord} from '../datasets/summonses.source.ts';
import {rowsOfBuilding, type Building} from './building.ts';
import type {Inquiry} from './inquiry.ts';

export const VIOLATION_DATASETS = [
  housingViolations,
  buildingViolations,
  safetyViolations,
  summonses,
];

const STATUSES: ViolationRecord['status'][] = ['open', 'closed', undefined];

/** Open ones worst first, then closed ones newest first. */
const byUrgency = (a: ViolationRecord, b: ViolationRecord): number =>
  STATUSES.indexOf(a.status) - STATUSES.indexOf(b.status) ||
  (a.status === 'open' &&
    HAZARDS.indexOf(a.hazard) - HAZARDS.indexOf(b.hazard)) ||
  newestFirst(a, b);

/** Each violation once, from whichever of the four datasets answered. */
export async function violationsOf(
  inquiry: Inquiry,
  building: Building,
): Promise<ViolationRecord[]> {
  const [housing = [], older = [], safety = [], summoned = []] =
    await Promise.all([
      rowsOfBuilding(inquiry, housingViolations, building),
      rowsOfBuilding(inquiry, buildingViolations, building),
      rowsOfBuilding(inquiry, safetyViolations, building),
      rowsOfBuilding(inquiry, summonses, building),
    ]);
  const inNewerSystem = new Set(safety.map(row => row.violation_number));
  const records = [
    ...housing.map(housingViolationRecord),
    ...older
      .map(buildingViolationRecord)
      .filter(({reference}) => !inNewerSystem.has(reference)),
    ...safety.map(safetyViolationRecord),
    ...summoned.map(summonsRecord),
  ];
  // Sorted first, so a violation with several rows is open if any of them is.
  return uniqueBy(records.sort(byUrgency), ({id}) => id);
}
