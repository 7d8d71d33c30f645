import {RADIUS_M, type BuildingMatch} from '@city/contract';
import {areaScope, within} from './phrases';
import type {Reader} from './presenter';

/** Which records were taken to be this building's. */
export const matchScope = (match: BuildingMatch, reader: Reader): string =>
  ({
    building: 'This building',
    lot: 'The whole lot',
    distance: areaScope(RADIUS_M.building, reader),
  })[match];

/** For a line that is read without its scope, where a count would pass for one building's. */
export const widerThanBuilding = (
  match: BuildingMatch,
  reader: Reader,
): string | undefined =>
  ({
    building: undefined,
    lot: 'counting the whole lot',
    distance: `counting all buildings ${within(RADIUS_M.building, reader)}`,
  })[match];
