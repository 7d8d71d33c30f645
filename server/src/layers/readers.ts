import type {LayerKey, SourceInfo} from '@city/contract';
import {CLOSURE_DATASETS} from '../datasets/closures.source.ts';
import {collisions} from '../datasets/collisions.source.ts';
import {housingViolations} from '../datasets/housing-violations.source.ts';
import {parkingSigns} from '../datasets/parking-signs.source.ts';
import {permitsNow} from '../datasets/permits.source.ts';
import {restaurantInspections} from '../datasets/restaurants.source.ts';
import {rodentVisits} from '../datasets/rodents.source.ts';
import {schoolLocations} from '../datasets/schools.source.ts';
import {serviceRequests} from '../datasets/service-requests.source.ts';
import {CRIME_DATASETS} from '../reading/police-complaints.ts';
import {
  findCollisions,
  findCrime,
  findRequests,
  findRodentVisits,
  findViolations,
} from './events.ts';
import type {Finder} from './finding.ts';
import {findRestaurants, findSchools, findSigns} from './standing.ts';
import {findClosures, findPermits} from './works.ts';

type LayerReader = {mainSources: SourceInfo[]; finders: Finder[]};

export const READERS: Record<LayerKey, LayerReader> = {
  incidents: {
    mainSources: [...CRIME_DATASETS, collisions],
    finders: [findCrime, findCollisions],
  },
  complaints311: {mainSources: [serviceRequests], finders: [findRequests]},
  restaurants: {
    mainSources: [restaurantInspections],
    finders: [findRestaurants],
  },
  construction: {mainSources: [permitsNow], finders: [findPermits]},
  closures: {mainSources: CLOSURE_DATASETS, finders: [findClosures]},
  violations: {mainSources: [housingViolations], finders: [findViolations]},
  rodents: {mainSources: [rodentVisits], finders: [findRodentVisits]},
  schools: {mainSources: [schoolLocations], finders: [findSchools]},
  parking: {mainSources: [parkingSigns], finders: [findSigns]},
};
