import type {z} from 'zod';
import {LIFETIME_SEC} from '../limits.ts';
import {complaints311Schema} from './complaints311.ts';
import {crimeSchema} from './crime.ts';
import {overviewSchema} from './overview.ts';
import {parkingSchema} from './parking.ts';
import {permitsSchema} from './permits.ts';
import {representativesSchema} from './representatives.ts';
import {restaurantsSchema} from './restaurants.ts';
import {rodentsSchema} from './rodents.ts';
import {schoolsSchema} from './schools.ts';
import {trendsSchema} from './trends.ts';
import {violationsSchema} from './violations.ts';

export * from './base.ts';
export * from './complaints311.ts';
export * from './crime.ts';
export * from './overview.ts';
export * from './parking.ts';
export * from './permits.ts';
export * from './representatives.ts';
export * from './restaurants.ts';
export * from './rodents.ts';
export * from './schools.ts';
export * from './trends.ts';
export * from './violations.ts';

/** The ten sections, in the order of the report. */
export const SECTION_KINDS = [
  'crime',
  'parking',
  'violations',
  'complaints311',
  'rodents',
  'permits',
  'restaurants',
  'schools',
  'representatives',
  'trends',
] as const;
export type SectionKind = (typeof SECTION_KINDS)[number];

/** These answer from the server's local copies. The other parts wait for the city. */
export const COPIED_SECTIONS: SectionKind[] = [
  'crime',
  'parking',
  'restaurants',
  'schools',
  'representatives',
];

/** The overview, which fills the report's header, loads as a section does. */
export const PART_KINDS = ['overview', ...SECTION_KINDS] as const;
export type PartKind = (typeof PART_KINDS)[number];

const schemas = {
  overview: overviewSchema,
  crime: crimeSchema,
  parking: parkingSchema,
  violations: violationsSchema,
  complaints311: complaints311Schema,
  rodents: rodentsSchema,
  permits: permitsSchema,
  restaurants: restaurantsSchema,
  schools: schoolsSchema,
  representatives: representativesSchema,
  trends: trendsSchema,
};

type Parts = {[K in PartKind]: z.infer<(typeof schemas)[K]>};
export type ReportPart<K extends PartKind = PartKind> = Parts[K];
export const PART_SCHEMAS: {[K in PartKind]: z.ZodType<ReportPart<K>>} =
  schemas;

export const partLifetimeSec = (kind: PartKind): number =>
  kind === 'schools' || kind === 'representatives'
    ? LIFETIME_SEC.civic
    : LIFETIME_SEC.section;
