import {RADIUS_M, type BuildingMatch} from '@city/contract';
import {areaScope} from './phrases';
import type {Reader} from './presenter';

/** Which records were taken to be this building's. */
export const matchScope = (match: BuildingMatch, reader: Reader): string =>
  ({
    building: 'This building',
    lot: 'The whole lot',
    distance: areaScope(RADIUS_M.building, reader),
  })[match];
