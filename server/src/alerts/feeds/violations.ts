import {LIFETIME_SEC, type ViolationRecord} from '@city/contract';
import {
  buildingViolationRecord,
  buildingViolations,
} from '../../datasets/building-violations.source.ts';
import {
  housingViolationRecord,
  housingViolations,
} from '../../datasets/housing-violations.source.ts';
import {publicHousingRecord} from '../../datasets/public-housing-record.ts';
import {publicHousingViolations} from '../../datasets/public-housing.source.ts';
import {
  safetyViolationRecord,
  safetyViolations,
} from '../../datasets/safety-violations.source.ts';
import {summonses, summonsRecord} from '../../datasets/summonses.source.ts';
import {eachRowNear, type Feed, type FeedRecord} from '../feed.ts';
import {eachRowOfBuildingsNear} from './by-building.ts';

/** The Department of Buildings lists some violations in both of its systems. */
const inEitherSystem = (violation: ViolationRecord): FeedRecord => ({
  ...violation,
  commonId: `dob-${violation.reference}`,
});

const violations = {category: 'violations', lookBackDays: 21} as const;

export const VIOLATION_FEEDS: Feed[] = [
  {
    ...violations,
    key: 'housingViolations',
    dataset: housingViolations,
    read: eachRowNear(housingViolations, housingViolationRecord),
  },
  {
    ...violations,
    key: 'publicHousingViolations',
    dataset: publicHousingViolations,
    lookBackDays: 60,
    read: eachRowNear(publicHousingViolations, publicHousingRecord),
  },
  {
    ...violations,
    key: 'safetyViolations',
    dataset: safetyViolations,
    read: eachRowNear(safetyViolations, row =>
      inEitherSystem(safetyViolationRecord(row)),
    ),
  },
  {
    ...violations,
    key: 'buildingViolations',
    dataset: buildingViolations,
    lifetimeSec: LIFETIME_SEC.section,
    read: eachRowOfBuildingsNear(buildingViolations, row =>
      inEitherSystem(buildingViolationRecord(row)),
    ),
  },
  {
    ...violations,
    key: 'summonses',
    dataset: summonses,
    lifetimeSec: LIFETIME_SEC.section,
    read: eachRowOfBuildingsNear(summonses, summonsRecord),
  },
];
